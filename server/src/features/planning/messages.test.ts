import { addDays, atTime, dayOf } from '@aplomb/domain/time/calendar';
import { expect, test, vi } from 'vitest';
import { moveTo } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { handsetOf } from '../../../../test/support/handset';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const ines = await firm.hire({ phone: '06 39 98 00 01' });
const malik = await firm.hire({ name: 'Malik Sorel' });
const zone = 'Europe/Paris';
const at = (time, ahead = 3) =>
  atTime(addDays(dayOf(new Date().toISOString(), zone), ahead), time, zone);
const edit = (job, changes) => admin.patch(`/interventions/${job.id}`, changes);

async function messages(job, aheadMin = 3) {
  await server.settle(aheadMin);
  const { items } = await admin.get(`/notifications?interventionId=${job.id}`);
  return items.map(({ channel, template }) => `${channel} ${template}`).sort();
}

async function announced(details = {}) {
  const job = await firm.book(ines, { plannedStart: at('09:00'), ...details });
  const before = await messages(job);
  return {
    job,
    before,
    since: async (aheadMin) =>
      (await messages(job, aheadMin)).filter((message) => !before.includes(message)),
  };
}

test('five quick moves send one message each to customer and technician', async () => {
  const { job, before, since } = await announced();
  expect(before).toEqual(['push assignment_new', 'sms visit_confirmed']);
  for (const time of ['10:00', '11:00', '12:00', '13:00', '14:00'])
    await edit(job, { plannedStart: at(time) });
  expect(await since()).toEqual(['push assignment_moved', 'sms visit_moved']);
  expect(server.sent.texts.at(-1).body).toMatch(/moved to .* at 14:00/);
});

test('an undone move sends none', async () => {
  const { job, before } = await announced();
  await edit(job, { plannedStart: at('15:00'), technicianId: malik.id });
  await edit(job, { plannedStart: at('09:00'), technicianId: ines.id });
  expect(await messages(job)).toEqual(before);
});

test('a handover tells both technicians, and a cancellation tells everyone', async () => {
  const { job, since } = await announced();
  await edit(job, { technicianId: malik.id });
  await server.settle(1);
  const last = server.sent.pushes.slice(-2).map(({ userId, title }) => [userId, title]);
  expect(last).toEqual([
    [ines.id, 'Job withdrawn · Burst pipe'],
    [malik.id, 'New job · Burst pipe'],
  ]);
  await moveTo(admin, job, 'cancelled');
  expect(await since()).toEqual([
    'push assignment_cancelled',
    'push assignment_withdrawn',
    'sms visit_cancelled',
  ]);
});

test('whoever loses a job is not told of the customer that it goes to', async () => {
  const { job } = await announced();
  const { site } = await firm.addCustomer({ name: 'Cabinet Aubry' }, { address: '93140 Bondy' });
  await edit(job, { technicianId: malik.id, siteId: site.id, title: 'Aubry’s cellar' });
  await server.settle(1);
  const [lost, gained] = server.sent.pushes.slice(-2).map(({ title, body }) => `${title} ${body}`);
  expect(lost).toMatch(/^Job withdrawn.*Fournil des Lilas/);
  expect(lost).not.toMatch(/Aubry|Bondy/);
  expect(gained).toContain('Cabinet Aubry');
});

test('a customer hears of no cancellation once the visit has begun, or its day has passed', async () => {
  const [begun, past] = [await announced(), await announced({ plannedStart: at('09:00', -3) })];
  for (const status of ['en_route', 'in_progress']) await moveTo(ines, begun.job, status);
  for (const { job, since } of [begun, past]) {
    await moveTo(admin, job, 'cancelled');
    const sent = await since();
    expect(sent).toContain('push assignment_cancelled');
    expect(sent).not.toContain('sms visit_cancelled');
  }
});

test('the office hears of a postponement from the field, and not of its own', async () => {
  const [atDoor, atDesk] = [await announced(), await announced()];
  await moveTo(ines, atDoor.job, 'postponed', { postponeReason: 'Nobody home' });
  await moveTo(admin, atDesk.job, 'postponed', { postponeReason: 'Van in repair' });
  await server.settle();
  expect((await admin.get('/inbox')).items).toMatchObject([
    {
      title: `Inès Carré postponed ${atDoor.job.number}`,
      body: 'Fournil des Lilas · Nobody home',
      link: `/planning?job=${atDoor.job.id}`,
    },
  ]);
});

test('accepting work done offline withdraws the job from the colleague it was given to', async () => {
  const { job } = await announced();
  const phone = handsetOf(ines);
  for (const status of ['en_route', 'in_progress', 'completed'])
    await phone.record(job, { type: 'move', status });
  await edit(job, { technicianId: malik.id });
  await phone.sync();
  await server.settle(1);
  const sentBefore = server.sent.pushes.length;

  const [conflict] = (await admin.get(`/interventions/${job.id}/conflicts`)).items;
  await admin.post(`/conflicts/${conflict.id}/review`, { decision: 'accept_work' });
  await server.settle();
  expect(server.sent.pushes.slice(sentBefore)).toMatchObject([
    { userId: malik.id, title: 'Job withdrawn · Burst pipe' },
  ]);
});

test('an emergency is pushed at high priority, and chased after a minute unless seen', async () => {
  const emergency = { priority: 'emergency', plannedStart: at('12:00') };
  const [unseen, seen, noPhone] = [
    await firm.book(ines, emergency),
    await firm.book(ines, emergency),
    await firm.book(malik, emergency),
  ];
  await server.settle();
  expect(server.sent.pushes.at(-1).priority).toBe('high');
  await ines.post(`/interventions/${seen.id}/seen`);
  expect(await messages(unseen, 1)).toContain('sms assignment_unseen');
  expect(await messages(noPhone, 1)).toContain('email assignment_unseen');
  expect(await messages(seen, 1)).toEqual(['push assignment_emergency']);
});

test('a seen job must be seen again once it is an emergency, or at another site', async () => {
  const { site } = await firm.addCustomer();
  const seenAfter = async (changes) => {
    const { job } = await announced();
    await ines.post(`/interventions/${job.id}/seen`);
    return edit(job, changes);
  };
  expect((await seenAfter({ title: 'Dripping tap' })).seenAt).not.toBeNull();
  expect((await seenAfter({ siteId: site.id })).seenAt).toBeNull();

  const raised = await seenAfter({ priority: 'emergency' });
  await server.settle();
  expect(await messages(raised, 1)).toContain('sms assignment_unseen');
});

test('without consent the customer gets emails, and a reminder the day before', async () => {
  const { site } = await firm.addCustomer({ consentSms: false });
  const { before, since } = await announced({ siteId: site.id });
  expect(before).toContain('email visit_confirmed');
  server.clock.set(at('17:01', 2));
  expect(await since(0)).toContain('email visit_reminder');
});

test('a message that the admin switched off is not sent', async () => {
  await admin.patch('/company/customer-messages', { confirmation: false });
  expect((await announced()).before).toEqual(['push assignment_new']);
  await admin.patch('/company/customer-messages', { confirmation: true });
});

test('a failed send is retried three times, shows its reason, and goes on Retry', async () => {
  const gateway = vi
    .spyOn(server.services.sms, 'send')
    .mockRejectedValue(new Error('Out of credit'));
  const { job } = await announced();
  for (let retry = 0; retry < 5; retry++) await server.settle(5);
  const text = async () =>
    (await admin.get(`/notifications?interventionId=${job.id}&channel=sms`)).items[0];
  expect(await text()).toMatchObject({
    status: 'failed',
    attempts: 4,
    error: 'Out of credit',
    sentAt: null,
  });

  gateway.mockRestore();
  await admin.post(`/notifications/${(await text()).id}/retry`);
  await server.settle();
  expect(await text()).toMatchObject({ status: 'sent', error: null });
});
