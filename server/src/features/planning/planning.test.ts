import { addDays, atTime, dayOf } from '@aplomb/domain/time/calendar';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const zone = 'Europe/Paris';
const day = addDays(dayOf(server.clock.now(), zone), 3);
const at = (time) => atTime(day, time, zone);
const idsOn = async (date) =>
  (await admin.get(`/plan?from=${date}&to=${date}`)).jobs.map(({ id }) => id);

test('a job across midnight is on both days, and on no other', async () => {
  const { id } = await firm.book(await firm.hire(), {
    plannedStart: at('23:00'),
    durationMin: 120,
  });
  const onDays = await Promise.all(
    [-1, 0, 1, 2].map(async (ahead) => (await idsOn(addDays(day, ahead))).includes(id)),
  );
  expect(onDays).toEqual([false, true, true, false]);
});

test('an overlap is saved with a warning', async () => {
  const technician = await firm.hire();
  await firm.book(technician, { plannedStart: at('09:00') });
  const second = await firm.book(technician, { plannedStart: at('09:30') });
  expect(second.warnings).toEqual([
    { code: 'overlap', detail: 'Inès Carré already has “Burst pipe” at 09:00.' },
  ]);
});

test('someone who does not work in the field cannot be booked', async () => {
  await expect(firm.book(admin)).rejects.toThrow('not_bookable');
});

test('several moves are made together or not at all', async () => {
  const technician = await firm.hire();
  const first = await firm.book(technician, { plannedStart: at('09:00') });
  const second = await firm.book(technician, { plannedStart: at('10:00') });
  const moves = [
    { id: first.id, plannedStart: at('10:00') },
    { id: second.id, plannedStart: at('11:00'), version: 9 },
  ];
  expect((await admin.send('POST', '/plan/moves', { moves })).status).toBe(409);
  expect((await admin.get(`/interventions/${first.id}`)).plannedStart).toBe(at('09:00'));

  moves[1].version = second.version;
  expect(
    (await admin.post('/plan/moves', { moves })).items.map(({ warnings }) => warnings),
  ).toEqual([[], []]);
});

test('an absence lists the jobs to move', async () => {
  const technician = await firm.hire();
  await firm.book(technician, { plannedStart: at('09:00') });
  const afternoon = await firm.book(technician, { plannedStart: at('14:00') });
  const absence = await admin.post('/absences', {
    userId: technician.id,
    kind: 'sickness',
    start: at('12:00'),
    end: at('18:00'),
  });
  expect(absence.jobsToMove.map(({ id }) => id)).toEqual([afternoon.id]);
});

test('emergencies lead the jobs to plan, page after page', async () => {
  await firm.book(null, { title: 'Later', dueBy: addDays(day, 20) });
  await firm.book(null, { title: 'Soon' });
  await firm.book(null, { title: 'Now', priority: 'emergency' });
  const page = await admin.get('/to-plan?limit=2');
  const rest = await admin.get(`/to-plan?cursor=${page.nextCursor}`);
  expect([...page.items, ...rest.items].map(({ title }) => title)).toEqual([
    'Now',
    'Soon',
    'Later',
  ]);
});
