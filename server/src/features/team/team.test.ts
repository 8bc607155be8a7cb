import { expect, test } from 'vitest';
import { callerFor } from '../../../../test/support/caller';
import { arrive } from '../../../../test/support/fieldWork';
import { createFirm, freshEmail, PASSWORD } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const { admin, hire, book } = await createFirm(server);
const nobody = callerFor(server.url);
const accept = ({ inviteUrl }) =>
  nobody.post('/auth/accept-invite', {
    token: inviteUrl.split('/').at(-1),
    name: 'Awa',
    password: PASSWORD,
  });

test('an invitation expires, and sending it again replaces the link', async () => {
  const first = await admin.post('/users', { email: freshEmail(), role: 'technician' });
  server.clock.advance(8 * 24 * 60);
  await expect(accept(first)).rejects.toThrow('link_expired');
  const second = await admin.post(`/users/${first.id}/invitation`);
  server.clock.reset();
  await expect(accept(first)).rejects.toThrow('link_expired');
  expect((await accept(second)).user).toMatchObject({ name: 'Awa', invitationExpiresAt: null });
});

test('a withdrawn invitation stops working, and frees its address', async () => {
  const person = { email: freshEmail(), role: 'planner' };
  const invited = await admin.post('/users', person);
  await expect(admin.post('/users', person)).rejects.toThrow('email_taken');
  await admin.delete(`/users/${invited.id}/invitation`);
  await expect(accept(invited)).rejects.toThrow('link_expired');
  expect((await admin.get('/users')).items.map(({ id }) => id)).not.toContain(invited.id);
  expect((await admin.post('/users', person)).id).not.toBe(invited.id);
});

test('the last admin cannot be removed, even with another invited', async () => {
  await admin.post('/users', { email: freshEmail(), role: 'admin' });
  await expect(admin.patch(`/users/${admin.id}`, { active: false })).rejects.toThrow('last_admin');
  await expect(admin.patch(`/users/${admin.id}`, { role: 'planner' })).rejects.toThrow(
    'last_admin',
  );
});

test('deactivating signs out at once, and sends coming jobs to be planned', async () => {
  const technician = await hire();
  await arrive(technician, await book(technician));
  const coming = await book(technician);
  expect(await admin.get(`/users/${technician.id}/workload`)).toEqual({
    coming: 1,
    underWay: ['Burst pipe'],
  });

  await admin.patch(`/users/${technician.id}`, { active: false });
  await expect(technician.get('/session')).rejects.toThrow('signed_out');
  expect((await admin.get('/to-plan')).items).toMatchObject([{ id: coming.id }]);
});

test('a promotion, like a reset, leads to setting up an authenticator', async () => {
  const [technician, planner] = [await hire(), await hire({ role: 'planner' })];
  await admin.patch(`/users/${technician.id}`, { role: 'planner' });
  await admin.delete(`/users/${planner.id}/authenticator`);
  for (const person of [technician, planner]) {
    await expect(person.get('/customers')).rejects.toThrow('signed_out');
    expect(
      await nobody.post('/auth/login', { email: person.user.email, password: PASSWORD }),
    ).toHaveProperty('otpauthUri');
  }
});

test('a demotion takes effect on the next request', async () => {
  const planner = await hire({ role: 'planner' });
  await admin.patch(`/users/${planner.id}`, { role: 'technician' });
  await expect(planner.get('/customers')).rejects.toThrow('forbidden');
});
