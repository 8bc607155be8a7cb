import { agendaOf, expectedEnd, stopsOf } from '@aplomb/domain/field/agenda';
import { addDays, atTime, dayOf } from '@aplomb/domain/time/calendar';
import { beforeEach, expect, test } from 'vitest';
import { arrive, drawPhoto, moveTo, workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { handsetOf } from '../../../../test/support/handset';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const zone = 'Europe/Paris';
const today = addDays(dayOf(server.clock.now(), zone), 1);
const on = (ahead: number, time: string) => atTime(addDays(today, ahead), time, zone);
const titles = (jobs) => jobs.map(({ title }) => title);
beforeEach(() => server.clock.set(on(0, '08:00')));

test('the days hold one’s own week, with emergencies first and nothing under way left out', async () => {
  const technician = await firm.hire();
  const book = (title, plannedStart, more = {}) =>
    firm.book(technician, { title, plannedStart, ...more });
  await book('morning', on(0, '09:00'));
  await book('emergency', on(0, '15:00'), { priority: 'emergency' });
  await book('missed', on(-2, '09:00'));
  await arrive(technician, await book('long', on(-20, '09:00')));
  await book('last day', on(7, '23:30'));
  await book('too far', on(8, '00:00'));
  await firm.book(await firm.hire(), { title: 'a colleague’s' });

  const { jobs } = await technician.get('/field/days');
  expect(titles(jobs).sort()).toEqual(['emergency', 'last day', 'long', 'missed', 'morning']);
  const { toDo, overdue } = agendaOf(jobs, today, today, zone);
  expect([titles(toDo), titles(overdue)]).toEqual([['emergency', 'long', 'morning'], ['missed']]);
  expect(expectedEnd(toDo, on(0, '08:00'))).toBe(on(0, '16:00'));
});

test('an emergency on either side of midnight is today’s, and a cancelled job is no stop', async () => {
  const technician = await firm.hire();
  const book = (title, plannedStart, priority = 'emergency') =>
    firm.book(technician, { title, plannedStart, priority });
  await book('last night', on(-1, '23:50'));
  await book('tonight', on(1, '00:00'));
  await book('tomorrow', on(1, '08:00'));
  await workJob(technician, await book('done', on(0, '07:00'), 'normal'));
  await moveTo(firm.admin, await book('called off', on(0, '10:00')), 'cancelled');

  const { jobs } = await technician.get('/field/days');
  expect(titles(stopsOf(jobs, today, zone))).toEqual(['last night', 'done', 'tonight']);
});

test('a colleague’s last visit shows only once site history is shared', async () => {
  const [first, second] = [await firm.hire(), await firm.hire()];
  const { siteId } = await workJob(first, await firm.book(first), {
    text: 'Stopcock behind the oven.',
  });
  await firm.book(second, { siteId });
  const lastVisit = async () => (await second.get('/field/days')).jobs[0].lastVisit;
  expect(await lastVisit()).toBeNull();
  await firm.admin.patch('/company', { shareSiteHistory: true });
  expect((await lastVisit()).summary).toBe('Stopcock behind the oven.');
});

test('a removed photo takes its file with it', async () => {
  const technician = await firm.hire();
  const job = await firm.book(technician);
  const phone = handsetOf(technician);
  const id = await phone.record(
    job,
    { type: 'addPhoto', kind: 'before' },
    { file: await drawPhoto(40, 30) },
  );
  await phone.sync();
  const [{ fileKey }] = (await technician.get(`/interventions/${job.id}`)).photos;
  await phone.record(job, { type: 'removePhoto', id });
  await phone.sync();
  expect((await firm.admin.send('GET', `/files/${fileKey}`)).status).toBe(404);
  expect(phone.files.size).toBe(0);
});
