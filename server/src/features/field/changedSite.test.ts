import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { arrive } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { handsetOf } from '../../../../test/support/handset';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const office = firm.admin;
const [ines, malik] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];

const failed = (code, comment) => ({ code, result: 'nok', comment, severity: 'danger' });
const answer = (person, job, ...items) =>
  person.put(`/interventions/${job.id}/checklists/REAL0622`, { items });

/** What the next technician at a site is told. */
async function knownAt(siteId) {
  const next = await firm.book(null, { type: 'gas', siteId });
  const { defects, equipment, checklists } = await office.get(`/interventions/${next.id}`);
  return {
    defects: defects.map(({ comment }) => comment),
    equipment: equipment.map(({ serial }) => serial),
    readings: checklists[0].items.flatMap(({ previous }) => previous?.value ?? []),
  };
}

/** A gas job under way at the bakery, which the office moves while its phone has no signal. */
async function movedMeanwhile(changes = {}) {
  const job = await arrive(ines, await firm.book(ines, { type: 'gas' }));
  const { site } = await firm.addCustomer({ name: 'Cabinet Aubry' });
  await office.patch(`/interventions/${job.id}`, { siteId: site.id, ...changes });
  const phone = handsetOf(ines);
  const write = (kind, input) =>
    phone.record(job, {
      type: 'trade',
      write: { kind, input: { ...input, interventionId: job.id } },
    });
  const check = (...items) => write('saveChecklist', { referenceCode: 'REAL0622', items });
  return { job, phone, write, check, newSiteId: site.id };
}

test('late readings, defects and equipment stay with the site where they were captured', async () => {
  const { job, phone, write, check, newSiteId } = await movedMeanwhile();
  const { siteId } = job;
  await answer(ines, await firm.book(ines, { type: 'gas', siteId }), failed('seals', 'Seal cut'));
  const [earlierDefect] = (await office.get(`/defects?siteId=${siteId}`)).items;
  const meter = await office.post('/equipment', { siteId, kind: 'gas_meter', serial: 'M1' });

  await check(failed('bonding', 'No clamp'), { code: 'outlet_pressure', value: 21 });
  await write('saveEquipment', { id: randomUUID(), kind: 'boiler', serial: 'B1' });
  await write('linkEquipment', { id: meter.id, linked: true });
  await write('closeDefect', { id: earlierDefect.id, note: 'Resealed' });
  await phone.sync();

  expect(phone.waiting()).toEqual([]);
  expect(await knownAt(siteId)).toEqual({
    defects: ['No clamp'],
    equipment: ['M1', 'B1'],
    readings: [21],
  });
  expect(await knownAt(newSiteId)).toEqual({ defects: [], equipment: [], readings: [] });
  await server.settle();
  const alerts = (await office.get('/inbox')).items.filter(({ link }) => link.includes(job.id));
  expect(alerts.map(({ title }) => title)).toContain('Danger at Fournil des Lilas');
});

test('answering again at the new site leaves the first site its defect', async () => {
  const { job, phone, check, newSiteId } = await movedMeanwhile();
  await check(failed('bonding', 'No clamp'), { code: 'outlet_pressure', value: 21 });
  await phone.sync();
  await answer(
    ines,
    job,
    { code: 'bonding', result: 'ok' },
    { code: 'outlet_pressure', value: 19 },
  );

  expect(await knownAt(job.siteId)).toMatchObject({ defects: ['No clamp'], readings: [] });
  expect(await knownAt(newSiteId)).toMatchObject({ defects: [], readings: [19] });
});

test('two colleagues’ findings on one item each stay at their own site', async () => {
  const { job, phone, check, newSiteId } = await movedMeanwhile({ technicianId: malik.id });
  await check(failed('bonding', 'No clamp'), { code: 'outlet_pressure', value: 21 });
  await answer(malik, job, failed('bonding', 'Wire cut'), { code: 'outlet_pressure', value: 19 });
  await phone.sync();

  expect((await knownAt(job.siteId)).defects).toEqual(['No clamp']);
  expect(await knownAt(newSiteId)).toMatchObject({ defects: ['Wire cut'], readings: [19] });
});

test('the first site cannot be removed from under its findings, and erasure reaches them', async () => {
  const { job, phone, check } = await movedMeanwhile();
  await check(failed('bonding', 'No clamp'));
  await phone.sync();
  expect((await office.send('DELETE', `/sites/${job.siteId}`)).body.code).toBe('site_in_use');

  await office.send('DELETE', `/customers/${job.customerId}`);
  await check(failed('seals', 'Seal cut'));
  await phone.sync();
  expect(phone.outbox().entries).toEqual([]);
  expect((await office.get(`/defects?siteId=${job.siteId}`)).items).toEqual([]);
  expect(JSON.stringify(await office.get(`/interventions/${job.id}`))).not.toContain('No clamp');
});
