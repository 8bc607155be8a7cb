import { expect, test } from 'vitest';
import { addPhoto, addReport, arrive, moveTo, sign } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';
import { inCompany } from '../../db/tenant';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const ines = await firm.hire();
const malik = await firm.hire({ name: 'Malik Sorel' });

const read = (job) => admin.get(`/interventions/${job.id}`);
const itemOf = async (job, code) =>
  (await read(job)).checklists[0].items.find((item) => item.code === code);
const answer = (person, job, items, { list = 'BOILER', ...rest } = {}) =>
  person.put(`/interventions/${job.id}/checklists/${list}`, { items, ...rest });

async function startService(details = {}) {
  const job = await firm.book(ines, { type: 'heating', jobTypes: ['boiler_service'], ...details });
  return arrive(ines, job);
}

test('50 ppm alerts the office once, and opens a defect that a corrected reading takes back', async () => {
  const job = await startService();
  await answer(ines, job, [{ code: 'room_co', value: '50', comment: 'Flue' }]);
  await answer(ines, job, [{ code: 'room_co', value: '50', comment: 'Flue is split' }]);
  await server.settle();
  const alerts = (await admin.get('/inbox')).items.filter(
    ({ interventionId }) => interventionId === job.id,
  );
  expect(alerts).toMatchObject([
    {
      priority: 'high',
      title: 'Danger at Fournil des Lilas',
      body: expect.stringContaining('50 ppm'),
    },
  ]);
  expect(await read(job)).toMatchObject({
    nonCompliant: true,
    defects: [{ severity: 'danger', comment: 'Flue is split' }],
  });

  await answer(ines, job, [{ code: 'room_co', value: '5,0' }]);
  expect(await read(job)).toMatchObject({ nonCompliant: false, defects: [] });
});

test('a required checklist holds up completion, and is closed with its job', async () => {
  const job = await startService();
  await Promise.all([addPhoto(ines, job), addReport(ines, job), sign(ines, job)]);
  await expect(moveTo(ines, job, 'completed')).rejects.toThrow('Still needed: 9 checklist items');
  const [{ items }] = (await read(job)).checklists;
  await answer(
    ines,
    job,
    items.map(({ code }) => ({ code, result: 'ok' })),
  );
  expect((await moveTo(ines, job, 'completed')).status).toBe('completed');
  await expect(answer(ines, job, [{ code: 'flue', result: 'na' }])).rejects.toThrow('job_closed');
});

test('a reading shows the last visit’s value, for the same equipment', async () => {
  const { site } = await firm.addCustomer();
  const boilers = [];
  for (const value of [3, 7]) {
    const boiler = await admin.post('/equipment', { siteId: site.id, kind: 'boiler' });
    const visit = await startService({ siteId: site.id });
    await ines.put(`/interventions/${visit.id}/equipment/${boiler.id}/link`, { linked: true });
    await answer(ines, visit, [{ code: 'room_co', value }]);
    boilers.push({ ...boiler, visit });
  }
  const job = await startService({ siteId: site.id });
  expect((await itemOf(job, 'room_co')).previous.value).toBe(7);
  await ines.put(`/interventions/${job.id}/equipment/${boilers[0].id}/link`, { linked: true });
  expect((await itemOf(job, 'room_co')).previous.value).toBe(3);
  expect((await itemOf(boilers[0].visit, 'room_co')).previous).toBeNull();
});

test('an edit reaches coming jobs alone, and offline work is judged by the version held', async () => {
  const book = () => firm.book(ines, { jobTypes: ['leak_repair'] });
  const [begun, offline] = [await arrive(ines, await book()), await book()];
  const items = [
    {
      code: 'water_pressure',
      kind: 'reading',
      labels: { en: 'Pressure' },
      unit: 'bar',
      limits: { max: 2 },
    },
  ];
  expect((await admin.patch('/checklists/LEAK', { items, version: 1 })).version).toBe(2);
  expect((await admin.send('PATCH', '/checklists/LEAK', { items, version: 1 })).status).toBe(409);
  expect([
    (await read(begun)).checklists[0].version,
    (await read(offline)).checklists[0].version,
  ]).toEqual([1, 2]);

  await arrive(ines, offline);
  await answer(
    ines,
    offline,
    [
      { code: 'water_pressure', value: 3 },
      { code: 'stopcock', result: 'ok' },
    ],
    { list: 'LEAK', version: 1 },
  );
  expect(await itemOf(offline, 'water_pressure')).toMatchObject({
    result: 'ok',
    limits: { max: 4 },
  });
  expect((await read(offline)).checklists[0].version).toBe(1);
});

test('a late answer is kept beside the colleague’s, and does not replace it', async () => {
  const job = await startService();
  await admin.patch(`/interventions/${job.id}`, { technicianId: malik.id });
  await answer(malik, job, [{ code: 'room_co', value: 2 }]);
  await answer(ines, job, [
    { code: 'room_co', value: 4 },
    { code: 'flue', result: 'ok' },
  ]);
  expect(await itemOf(job, 'room_co')).toMatchObject({
    value: 2,
    otherAnswers: [{ value: 4, authorId: ines.id }],
  });
  expect(await itemOf(job, 'flue')).toMatchObject({ result: 'ok', authorId: ines.id });
});

test('changing the job types of a begun job keeps what was answered', async () => {
  const job = await startService({ jobTypes: ['boiler_service', 'radiator'] });
  await answer(ines, job, [{ code: 'flue', result: 'ok' }]);
  await admin.patch(`/interventions/${job.id}`, { jobTypes: ['heating_breakdown'] });
  expect((await read(job)).checklists).toMatchObject([
    { referenceCode: 'BOILER', required: false },
    { referenceCode: 'HEAT-FAULT' },
  ]);
});

test('the instrument is kept with the calibration that it had', async () => {
  const inFirm = (work) =>
    inCompany(server.services, { companyId: firm.id }, ({ db }) => work(db).execute());
  await inFirm((db) =>
    db.insertInto('instruments').values({
      name: 'Analyser',
      serial: 'A1',
      lastCalibration: '2025-01-01',
      nextCalibration: '2026-01-01',
    }),
  );
  const [instrument] = (await ines.get('/instrument-choices')).items;
  const job = await startService();
  await answer(ines, job, [], { instrumentId: instrument.id });
  await inFirm((db) => db.updateTable('instruments').set({ nextCalibration: '2099-01-01' }));
  await answer(ines, job, [{ code: 'flue', result: 'ok' }]);
  expect((await read(job)).checklists[0].instrument).toEqual(instrument);
});

test('readings taken with an instrument that was retired meanwhile are kept', async () => {
  const { id } = await admin.post('/instruments', {
    name: 'Old analyser',
    serial: 'OA-1',
    lastCalibration: '2026-03-01',
    nextCalibration: '2027-03-01',
    retired: true,
  });
  const job = await firm.book(ines, { type: 'gas' });
  await answer(ines, job, [{ code: 'outlet_pressure', value: 21 }], {
    list: 'REAL0622',
    instrumentId: id,
  });
  expect((await read(job)).checklists[0].instrument.serial).toBe('OA-1');
  expect((await itemOf(job, 'outlet_pressure')).value).toBe(21);
});

test('unknown items and lists, and other people’s jobs, are refused', async () => {
  const job = await startService();
  await expect(answer(ines, job, [{ code: 'moon', result: 'ok' }])).rejects.toThrow('unknown_item');
  await expect(answer(ines, job, [], { list: 'REAL0622' })).rejects.toThrow('not_found');
  await expect(answer(ines, job, [], { version: 99 })).rejects.toThrow('not_found');
  await expect(answer(malik, job, [])).rejects.toThrow('not_found');
});
