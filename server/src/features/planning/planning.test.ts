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

test('an absence lists the jobs to move, and gives each to the nearest colleague who can go', async () => {
  const own = await createFirm(server);
  const everyDay = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    start: '08:00',
    end: '18:00',
  }));
  const hire = async (name, homeLat, workingHours = everyDay) => {
    const person = await own.hire({ name, homeLat, homeLng: 2.37 });
    await own.admin.put(`/users/${person.id}/working-hours`, { workingHours });
    return person;
  };
  const ill = await hire('Ill', 48.86);
  await Promise.all([hire('Off duty', 48.86, []), hire('Near', 48.9), hire('Far', 49.5)]);
  const book = (title, time, details = {}) =>
    own.book(ill, { title, plannedStart: at(time), ...details });
  await book('Morning', '09:00');
  await book('Tap', '14:00');
  await book('Sink', '14:30');
  await book('Meter', '16:00', { requiredSkills: ['gas'] });
  const titles = ({ jobsToMove }) => jobsToMove.map(({ title }) => title);

  const absence = await own.admin.post('/absences', {
    userId: ill.id,
    kind: 'sickness',
    start: at('12:00'),
    end: at('18:00'),
  });
  expect(titles(absence)).toEqual(['Tap', 'Sink', 'Meter']);
  expect((await own.admin.post(`/absences/${absence.id}/hand-over`)).items).toMatchObject([
    { title: 'Tap', technicianName: 'Near', plannedStart: at('14:00') },
    { title: 'Sink', technicianName: 'Far', plannedStart: at('14:30') },
  ]);
  expect((await own.admin.get('/absences')).items.map(titles)).toEqual([['Meter']]);
});

test('emergencies lead the jobs to plan, then those with a time, page after page', async () => {
  await firm.book(null, { title: 'Due later', plannedStart: null, dueBy: addDays(day, 20) });
  await firm.book(null, { title: 'Undated', plannedStart: null });
  await firm.book(null, { title: 'Afternoon', plannedStart: at('14:00') });
  await firm.book(null, { title: 'Morning', plannedStart: at('09:00') });
  await firm.book(null, { title: 'Now', plannedStart: null, priority: 'emergency' });
  const page = await admin.get('/to-plan?limit=2');
  const rest = await admin.get(`/to-plan?cursor=${page.nextCursor}`);
  expect([...page.items, ...rest.items].map(({ title }) => title)).toEqual([
    'Now',
    'Morning',
    'Afternoon',
    'Undated',
    'Due later',
  ]);
});
