import { addMinutes } from '@aplomb/domain/time/calendar';
import { expect, test } from 'vitest';
import { addPhoto, arrive, drawPhoto, moveTo, workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { handsetOf } from '../../../../test/support/handset';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const office = firm.admin;
const [ines, malik] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];
const file = await drawPhoto(40, 30);

const fromNow = (minutes: number) => addMinutes(server.clock.now(), minutes);
const read = (job) => office.get(`/interventions/${job.id}`);
const edit = (job, changes) => office.patch(`/interventions/${job.id}`, changes);
const conflictsOf = async (job) => (await office.get(`/interventions/${job.id}/conflicts`)).items;
const shownTo = async (person, job) =>
  (await person.get('/field/days')).conflicts.filter(
    ({ interventionId }) => interventionId === job.id,
  );
const messagesOf = async (job) =>
  (await office.get(`/notifications?interventionId=${job.id}`)).items;

async function visitOffline(job) {
  const phone = handsetOf(ines);
  await phone.record(job, { type: 'move', status: 'en_route' }, { at: fromNow(-25) });
  await phone.record(job, { type: 'move', status: 'in_progress' }, { at: fromNow(-20) });
  await phone.record(job, { type: 'addPhoto', kind: 'after' }, { file });
  await phone.record(job, { type: 'writeReport', text: 'Joint replaced.' });
  await phone.record(job, { type: 'sign', signerName: 'Léa Petit' }, { file });
  await phone.record(job, { type: 'move', status: 'completed', outcome: 'temporary_fix' });
  return phone;
}

test('work on a cancelled job is kept, shown to both sides, and can be accepted', async () => {
  const job = await firm.book(ines);
  const phone = await visitOffline(job);
  await moveTo(office, job, 'cancelled');
  await phone.sync();

  expect(await read(job)).toMatchObject({
    status: 'cancelled',
    photos: [{ kind: 'after' }],
    reportEntries: [{ text: 'Joint replaced.' }],
    signature: { signerName: 'Léa Petit' },
  });
  const [conflict] = await conflictsOf(job);
  expect(conflict).toMatchObject({
    reached: 'completed',
    differences: [{ field: 'status', held: 'scheduled', office: 'cancelled' }],
  });
  expect(await shownTo(ines, job)).toEqual([conflict]);
  expect((await messagesOf(job)).map(({ template }) => template)).toContain('conflict');

  const review = (person) =>
    person.send('POST', `/conflicts/${conflict.id}/review`, { decision: 'accept_work' });
  expect([
    (await review(ines)).status,
    (await review(office)).status,
    (await review(office)).status,
  ]).toEqual([403, 200, 409]);
  expect(await read(job)).toMatchObject({
    status: 'completed',
    outcome: 'temporary_fix',
    arrivedAt: conflict.arrivedAt,
    onSiteMin: 20,
  });

  await phone.record(null, { type: 'acknowledgeConflict', id: conflict.id });
  await phone.sync();
  expect(await shownTo(ines, job)).toEqual([]);
});

test('late work never overwrites that of the colleague who took the job', async () => {
  const job = await firm.book(ines);
  await edit(job, { technicianId: malik.id, description: 'Not for Inès to read' });
  const done = await workJob(malik, job);
  const [theirs] = (await read(job)).photos;
  const phone = await visitOffline(job);
  await phone.record(job, { type: 'removePhoto', id: theirs.id });
  await phone.sync();

  expect(phone.waiting()).toEqual([]);
  expect(await read(job)).toMatchObject({
    technicianId: malik.id,
    completedAt: done.completedAt,
    outcome: 'resolved',
    photos: [theirs, { authorId: ines.id }],
    reportEntries: [{ authorId: malik.id }, { authorId: ines.id }],
    signature: { signerName: 'Anne Morel' },
  });
  const [{ differences }] = await shownTo(ines, job);
  expect(differences.map(({ field }) => field)).toEqual(['status', 'technicianName']);
  expect((await ines.send('GET', `/interventions/${job.id}`)).status).toBe(404);
});

test('a capture sent over the plain API reaches a reassigned job, but not a stranger’s', async () => {
  const job = await firm.book(ines);
  await expect(addPhoto(malik, job)).rejects.toThrow('404');
  await edit(job, { technicianId: malik.id });
  await addPhoto(ines, job);
  expect(await conflictsOf(job)).toMatchObject([
    { differences: [{ held: 'Inès Carré', office: 'Malik Sorel' }] },
  ]);
});

test('a retitled job completes under the office’s title', async () => {
  const job = await firm.book(ines);
  const phone = await visitOffline(job);
  await edit(job, { title: 'Two leaks' });
  await phone.sync();
  expect(await read(job)).toMatchObject({ status: 'completed', title: 'Two leaks' });
  expect(await conflictsOf(job)).toMatchObject([
    { reached: null, differences: [{ held: 'Burst pipe' }] },
  ]);
});

test('an edit that the phone had received is no conflict', async () => {
  const job = await edit(await firm.book(ines), { title: 'Two leaks' });
  await (await visitOffline(job)).sync();
  expect(await conflictsOf(job)).toEqual([]);
});

test('a late postponement leaves the office’s new date alone', async () => {
  const job = await firm.book(ines);
  const phone = handsetOf(ines);
  await phone.record(job, { type: 'move', status: 'en_route' });
  await phone.record(job, { type: 'move', status: 'postponed', postponeReason: 'Nobody home' });
  const { plannedStart } = await edit(job, { plannedStart: fromNow(3000) });
  await phone.sync();
  expect(await read(job)).toMatchObject({ status: 'scheduled', plannedStart });
  expect(await conflictsOf(job)).toMatchObject([{ reached: 'postponed' }]);
});

test('when the customer changed, nothing of the work goes out until the office has looked', async () => {
  const job = await firm.book(ines);
  const phone = await visitOffline(job);
  const other = await firm.addCustomer({ name: 'Cabinet Aubry' });
  await edit(job, { siteId: other.site.id });
  await phone.sync();
  // Not even if the technician, now aware of the change, goes through the statuses again.
  await arrive(ines, job);
  expect((await moveTo(ines, job, 'completed')).status).toBe('in_progress');
  await server.settle();
  expect((await messagesOf(job)).filter(({ customerId }) => customerId)).toEqual([]);

  const [conflict] = await conflictsOf(job);
  await office.post(`/conflicts/${conflict.id}/review`, { decision: 'accept_work' });
  await server.settle();
  expect((await messagesOf(job)).map(({ recipient }) => recipient)).toContain(other.email);
});

test('a completed job takes nothing more from the technician who completed it', async () => {
  const job = await workJob(ines, await firm.book(ines));
  await expect(addPhoto(ines, job)).rejects.toThrow('job_closed');
});
