import { addDays, addMinutes, atTime, dayOf } from '@aplomb/domain/time/calendar';
import { beforeEach, expect, test } from 'vitest';
import { oberkampf } from '../../../../test/support/fakeGeocoder';
import { arrive, moveTo } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { handsetOf } from '../../../../test/support/handset';
import { serverForSuite } from '../../../../test/support/suite';
import { inCompany } from '../../db/tenant';
import { deleteOldFixes } from './fixes';

const server = await serverForSuite();
const firm = await createFirm(server);
const zone = 'Europe/Paris';
const today = addDays(dayOf(server.clock.now(), zone), 1);
beforeEach(() => server.clock.set(atTime(today, '09:00', zone)));

const METRES_A_DEGREE = 111_195;
const sendFix = async (person, metresAway = 5000, accuracyM = 10) =>
  (
    await person.send('POST', '/location-fixes', {
      lat: oberkampf.lat + metresAway / METRES_A_DEGREE,
      lng: oberkampf.lng,
      accuracyM,
    })
  ).status;
const textsFor = async (job) =>
  (await firm.admin.get(`/notifications?interventionId=${job.id}&template=arrival`)).items.length;

async function onTheRoad(customer = {}, site = {}) {
  const technician = await firm.hire();
  const job = await firm.book(technician, {
    siteId: (await firm.addCustomer(customer, site)).site.id,
  });
  return { technician, job: await moveTo(technician, job, 'en_route') };
}

test('a fix is kept only while a job is under way, and never on a break or after stopping', async () => {
  const technician = await firm.hire();
  const booked = await firm.book(technician);
  expect(await sendFix(technician)).toBe(409);
  const job = await arrive(technician, booked);
  expect(await sendFix(technician)).toBe(200);

  const pause = await technician.post('/breaks', {});
  expect(await sendFix(technician)).toBe(409);
  await technician.patch(`/breaks/${pause.id}`, {});
  expect(await sendFix(technician)).toBe(200);

  const phone = handsetOf(technician);
  await phone.record(job, { type: 'halt', reason: 'Asbestos in the wall' });
  await phone.sync();
  expect(await sendFix(technician)).toBe(409);
  expect(
    (await firm.admin.get(`/notifications?interventionId=${job.id}&template=halted`)).items,
  ).toHaveLength(1);
});

test('sharing stops after 12 hours, and fixes go after 30 days', async () => {
  const { technician } = await onTheRoad();
  server.clock.advance(12 * 60 - 1);
  expect(await sendFix(technician)).toBe(200);
  server.clock.advance(2);
  expect(await sendFix(technician)).toBe(409);

  const keptAfter = async (days: number) => {
    server.clock.advance(days * 24 * 60);
    await inCompany(server.services, { companyId: firm.id }, deleteOldFixes);
    return (
      await server.services.database.shared.query('select from location_fixes where user_id = $1', [
        technician.id,
      ])
    ).rowCount;
  };
  expect([await keptAfter(29), await keptAfter(1)]).toEqual([1, 0]);
});

test('the arrival text goes within 100 m on an accurate fix, once', async () => {
  const { technician, job } = await onTheRoad();
  await sendFix(technician, 110);
  await sendFix(technician, 20, 150);
  expect(await textsFor(job)).toBe(0);
  await Promise.all([sendFix(technician, 90), sendFix(technician, 10)]);
  expect(await textsFor(job)).toBe(1);
  await moveTo(technician, job, 'in_progress');
  expect(await textsFor(job)).toBe(1);
});

test('a site placed only in its street sends no text on approach', async () => {
  const { technician, job } = await onTheRoad(
    {},
    { lat: oberkampf.lat, lng: oberkampf.lng, precision: 'street' },
  );
  await sendFix(technician, 0);
  expect(await textsFor(job)).toBe(0);
});

test.each([{ consentSms: false }, { phone: null }])(
  'no text goes to a customer with %o',
  async (customer) => {
    const { technician, job } = await onTheRoad(customer);
    await moveTo(technician, job, 'in_progress');
    expect(await textsFor(job)).toBe(0);
  },
);

test('an arrival heard of over 30 minutes late sends no text, and the timeline says so', async () => {
  const { technician, job } = await onTheRoad();
  const at = server.clock.now();
  server.clock.advance(31);
  await moveTo(technician, job, 'in_progress', { at });
  expect(await textsFor(job)).toBe(0);
  const { items } = await firm.admin.get(`/interventions/${job.id}/timeline`);
  expect(items.map(({ type }) => type)).toContain('arrival_text_skipped');
});

test('one break runs at a time, ends by itself at midnight, and is its owner’s alone', async () => {
  const technician = await firm.hire();
  const { id, start } = await technician.post('/breaks', {});
  const end = (person, at) => person.send('PATCH', `/breaks/${id}`, { end: at });
  expect((await technician.send('POST', '/breaks', {})).body.code).toBe('break_open');
  expect((await end(firm.admin, start)).status).toBe(404);
  expect((await end(technician, addMinutes(start, -1))).status).toBe(422);

  server.clock.advance(24 * 60);
  await technician.post('/breaks', {});
  expect((await end(technician, server.clock.now())).body.end).toBe(
    atTime(addDays(today, 1), '00:00', zone),
  );
  expect((await end(technician, addMinutes(start, 20))).body.end).toBe(addMinutes(start, 20));
});
