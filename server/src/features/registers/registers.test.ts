import { addDays, atTime, dayOf } from '@aplomb/domain/time/calendar';
import { beforeEach, expect, test } from 'vitest';
import { arrive, drawPhoto } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const { admin, hire, book } = await createFirm(server);
const zone = 'Europe/Paris';
const today = dayOf(server.clock.now(), zone);
const inDays = (days) => addDays(today, days);
beforeEach(() => server.clock.set(atTime(today, '12:00', zone)));

test('entries come most urgent first, flagged, counted and told to the admin once', async () => {
  for (const days of [31, 0, -1, 30])
    await admin.post('/vehicles', { plate: 'ab-123-cd', nextInspection: inDays(days) });
  const { items } = await admin.get('/vehicles');
  expect(items.map(({ daysLeft, flag }) => `${daysLeft} ${flag}`)).toEqual([
    '-1 red',
    '0 amber',
    '30 amber',
    '31 ok',
  ]);
  expect(await admin.get('/registers/due')).toEqual({ count: 3 });

  for (let run = 0; run < 2; run++) {
    await server.services.database.shared.query(
      `select graphile_worker.add_job('for_each_company', '{"name": "warn_of_expiries"}')`,
    );
    await server.settle();
  }
  expect((await admin.get('/inbox')).items).toHaveLength(3);
});

test('an instrument keeps each calibration, and lists the jobs that used it', async () => {
  const { id } = await admin.post('/instruments', {
    name: 'Manometer',
    serial: 'M1',
    lastCalibration: '2024-03-01',
    nextCalibration: '2025-03-01',
  });
  await admin.patch(`/instruments/${id}`, {
    lastCalibration: '2025-03-20',
    nextCalibration: '2026-03-20',
  });
  await admin.patch(`/instruments/${id}`, { lastCalibration: '2025-03-02' });
  await expect(
    admin.patch(`/instruments/${id}`, { nextCalibration: '2020-01-01' }),
  ).rejects.toThrow('calibration_order');
  expect(
    (await admin.get(`/instruments/${id}/calibrations`)).items.map(
      ({ calibratedOn }) => calibratedOn,
    ),
  ).toEqual(['2025-03-02', '2024-03-01']);

  const technician = await hire();
  const job = await arrive(technician, await book(technician, { type: 'gas' }));
  await technician.put(`/interventions/${job.id}/checklists/REAL0622`, {
    items: [],
    instrumentId: id,
  });
  expect((await admin.get(`/instruments/${id}/interventions`)).items).toMatchObject([
    { id: job.id },
  ]);
});

test('a qualification counts until its last day, and its certificate is for admins', async () => {
  const welder = await hire({ skills: ['welding'] });
  const certificateKey = await admin.upload(await drawPhoto());
  await admin.post('/welder-qualifications', {
    userId: welder.id,
    process: 'Brazing',
    standard: 'ATG B.540-9',
    validUntil: inDays(5),
    certificateKey,
  });
  const warningsOn = async (days) =>
    (
      await book(welder, {
        requiredSkills: ['welding'],
        plannedStart: atTime(inDays(days), '09:00', zone),
      })
    ).warnings;
  expect(await warningsOn(5)).toEqual([]);
  expect(await warningsOn(6)).toMatchObject([{ code: 'missing_qualification' }]);
  await expect(welder.get(`/files/${certificateKey}`)).rejects.toThrow('404');
});
