import { addMinutes } from '@aplomb/domain/time/calendar';
import { expect, test } from 'vitest';
import { arrive, moveTo, workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { handsetOf } from '../../../../test/support/handset';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const technician = await firm.hire();
const planner = await firm.hire({ role: 'planner' });
const attempt = (person, job, body) => person.send('POST', `/interventions/${job.id}/status`, body);
const tomorrow = new Date(Date.now() + 86_400_000).toISOString();

test('a draft is scheduled once it has a technician and a start', async () => {
  const draft = await firm.book(null);
  expect(draft).toMatchObject({
    status: 'draft',
    number: expect.stringMatching(/^INT-\d{4}-0001$/),
  });
  expect(
    await planner.patch(`/interventions/${draft.id}`, { technicianId: technician.id }),
  ).toMatchObject({ status: 'scheduled', version: 2 });
});

test('a status cannot be skipped', async () => {
  const { status, body } = await attempt(technician, await firm.book(technician), {
    status: 'completed',
  });
  expect([status, body.code]).toEqual([409, 'impossible_status']);
});

test('postponing needs a reason, and a new date schedules the job again', async () => {
  const job = await firm.book(technician);
  expect((await attempt(technician, job, { status: 'postponed' })).body.code).toBe('reason_needed');
  expect(
    await moveTo(technician, job, 'postponed', { postponeReason: 'Nobody home' }),
  ).toMatchObject({ status: 'postponed', plannedStart: null });
  expect((await planner.patch(`/interventions/${job.id}`, { plannedStart: tomorrow })).status).toBe(
    'scheduled',
  );
});

test('a date sent with the status that the job already has is taken, from the office alone', async () => {
  const job = await firm.book(technician);
  await moveTo(technician, job, 'postponed', { postponeReason: 'Nobody home' });
  const dated = { status: 'postponed', plannedStart: tomorrow };
  expect((await attempt(technician, job, dated)).status).toBe(403);
  expect((await attempt(planner, job, dated)).body).toMatchObject({
    status: 'scheduled',
    plannedStart: tomorrow,
  });
});

test('a job stays en route when its hour changes, but not when it goes to a later day', async () => {
  const job = await moveTo(technician, await firm.book(technician), 'en_route');
  const movedBy = (minutes) =>
    planner.patch(`/interventions/${job.id}`, {
      plannedStart: addMinutes(server.clock.now(), minutes),
    });
  expect(await movedBy(-10)).toMatchObject({ status: 'en_route', enRouteAt: job.enRouteAt });
  expect(await movedBy(48 * 60)).toMatchObject({ status: 'scheduled', enRouteAt: null });
});

test('an offline arrival stands after the office gave the job away and undid it', async () => {
  const job = await moveTo(technician, await firm.book(technician), 'en_route');
  const phone = handsetOf(technician);
  await phone.record(job, { type: 'move', status: 'in_progress' });
  for (const { id } of [await firm.hire(), technician])
    await planner.patch(`/interventions/${job.id}`, { technicianId: id });
  await phone.sync();
  expect(await planner.get(`/interventions/${job.id}`)).toMatchObject({
    status: 'in_progress',
    enRouteAt: job.enRouteAt,
  });
});

test('only the office cancels, and only an admin reopens', async () => {
  const started = await firm.book(technician);
  await arrive(technician, started);
  expect((await attempt(technician, started, { status: 'cancelled' })).status).toBe(403);
  expect((await moveTo(planner, started, 'cancelled')).status).toBe('cancelled');

  const done = await workJob(technician, await firm.book(technician));
  expect((await attempt(planner, done, { status: 'cancelled' })).status).toBe(409);
  expect((await attempt(planner, done, { status: 'in_progress' })).status).toBe(403);
  expect(await moveTo(firm.admin, done, 'in_progress')).toMatchObject({
    completedAt: null,
    arrivedAt: done.arrivedAt,
  });
});

test('a stale version is refused', async () => {
  const job = await firm.book(technician);
  await planner.patch(`/interventions/${job.id}`, { durationMin: 90, version: job.version });
  const { status, body } = await firm.admin.send('PATCH', `/interventions/${job.id}`, {
    durationMin: 30,
    version: job.version,
  });
  expect([status, body.code]).toEqual([409, 'stale_version']);
});

test('a repeated Idempotency-Key changes nothing', async () => {
  const { site } = await firm.addCustomer();
  const create = () =>
    planner.send(
      'POST',
      '/interventions',
      { siteId: site.id, type: 'plumbing' },
      { 'idempotency-key': 'once' },
    );
  const [first, second] = await Promise.all([create(), create()]);
  expect(first.status).toBe(200);
  expect(second.body).toEqual(first.body);
});

test('a time in the future is cut back to now', async () => {
  const moved = await moveTo(technician, await firm.book(technician), 'en_route', { at: tomorrow });
  expect(Date.parse(moved.enRouteAt)).toBeLessThanOrEqual(Date.now());
});

test('a colleague’s job does not exist for a technician', async () => {
  const job = await firm.book(await firm.hire({ name: 'Malik Sorel' }));
  expect((await technician.send('GET', `/interventions/${job.id}`)).status).toBe(404);
  expect((await attempt(technician, job, { status: 'en_route' })).status).toBe(404);
});
