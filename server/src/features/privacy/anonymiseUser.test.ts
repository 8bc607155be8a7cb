import { expect, test } from 'vitest';
import { drawPhoto, moveTo } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';
import { tracesIn } from '../../../../test/support/traces';

const server = await serverForSuite();
const { admin, hire, book } = await createFirm(server);
const { storedFiles, placesHolding } = tracesIn(server);

async function anonymise({ id }) {
  await admin.patch(`/users/${id}`, { active: false });
  await admin.post(`/users/${id}/anonymise`);
  await server.settle();
}

/** Leaves their name in a timeline and in the office's inbox, and their phone in a message. */
async function workAWhile(technician) {
  const job = await book(null, { priority: 'emergency' });
  await admin.patch(`/interventions/${job.id}`, { technicianId: technician.id });
  await server.settle();
  await server.settle(2);
  await moveTo(technician, job, 'postponed', { postponeReason: 'Nobody home' });
  await server.settle();
  return job;
}

test('someone who has left can be anonymised, and their jobs stay', async () => {
  const leaver = await hire({
    name: 'Ulysse Wagonnet',
    email: 'wagonnet@firm.example',
    phone: '06 39 98 55 12',
    homeAddress: '3 rue Wagonnet',
  });
  const job = await book(leaver, { priority: 'emergency' });
  await server.settle();
  await server.settle(2);
  await expect(admin.post(`/users/${leaver.id}/anonymise`)).rejects.toThrow('still_active');

  await anonymise(leaver);
  expect(await placesHolding(/wagonnet|639985512/i)).toEqual([]);
  expect(JSON.stringify(await admin.get(`/interventions/${job.id}/timeline`))).toContain(
    'Former team member',
  );
});

test('no certificate outlives its replacement, its removal or its holder’s anonymisation', async () => {
  const { id: userId } = await hire();
  const keys = await Promise.all([1, 2, 3].map(async () => admin.upload(await drawPhoto(40, 30))));
  const qualify = (certificateKey) =>
    admin.post('/welder-qualifications', {
      userId,
      process: 'Brazing',
      standard: 'ISO 13585',
      validUntil: '2030-01-01',
      certificateKey,
    });
  const stored = async () => {
    await server.settle(1);
    return keys.filter((key) => storedFiles().some((file) => file.includes(key)));
  };
  await admin.delete(`/welder-qualifications/${(await qualify(keys[0])).id}`);
  await admin.patch(`/welder-qualifications/${(await qualify(keys[1])).id}`, {
    certificateKey: keys[2],
  });
  expect(await stored()).toEqual([keys[2]]);

  await anonymise({ id: userId });
  expect(await stored()).toEqual([]);
});

test('a name or a phone that they have since changed goes too', async () => {
  const leaver = await hire({ name: 'Xavière Ancienne', phone: '06 39 98 44 21' });
  await workAWhile(leaver);
  await leaver.patch('/me', { name: 'Xavière Nouvelle', phone: '06 39 98 44 22' });
  const former = /ancienne|639984421/i;
  expect(await placesHolding(former)).toContain('public.inbox_items');
  await anonymise(leaver);
  expect(await placesHolding(former)).toEqual([]);
});

test('a namesake, or someone whose name holds theirs, loses nothing', async () => {
  const jobs = [
    await workAWhile(await hire({ name: 'Max' })),
    await workAWhile(await hire({ name: 'Maxime' })),
  ];
  await anonymise(await hire({ name: 'Max' }));
  const titles = (await admin.get('/inbox')).items.map(({ title }) => title);
  expect(titles).toEqual(
    expect.arrayContaining([
      `Max postponed ${jobs[0].number}`,
      `Maxime postponed ${jobs[1].number}`,
    ]),
  );
  const { items } = await admin.get(`/interventions/${jobs[0].id}/timeline`);
  expect(items.find(({ type }) => type === 'changed').changes).toEqual({
    technicianName: { from: null, to: 'Max' },
  });
});
