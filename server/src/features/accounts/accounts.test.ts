import { expect, test } from 'vitest';
import { callerFor } from '../../../../test/support/caller';
import { codeFor, createFirm, freshEmail, PASSWORD } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const nobody = callerFor(server.url);
const NEW_PASSWORD = 'another long password';

const logIn = (email, password = PASSWORD) =>
  nobody.send('POST', '/auth/login', { email, password });
const isSignedIn = async (person) => (await person.send('GET', '/session')).status === 200;

async function answer({ user }, code) {
  const { challenge } = (await logIn(user.email)).body;
  return { challenge, ...(await nobody.send('POST', '/auth/totp', { challenge, code })) };
}

test('a code and a challenge each work once', async () => {
  const planner = await firm.hire({ role: 'planner' });
  server.clock.advance(1);
  const code = codeFor(planner.otpauthUri, server);
  const { status, challenge } = await answer(planner, code);
  expect(status).toBe(200);
  expect((await answer(planner, code)).body.code).toBe('wrong_code');
  server.clock.advance(1);
  await expect(
    nobody.post('/auth/totp', { challenge, code: codeFor(planner.otpauthUri, server) }),
  ).rejects.toThrow('challenge_expired');
});

test('a recovery code works once, however it is typed', async () => {
  const planner = await firm.hire({ role: 'planner' });
  const [code] = (await planner.post('/me/recovery-codes', { currentPassword: PASSWORD }))
    .recoveryCodes;
  expect((await answer(planner, code.toLowerCase().replaceAll('-', ' '))).status).toBe(200);
  expect((await answer(planner, code)).status).toBe(401);
});

test('passwords are Argon2id, and no secret is stored in clear', async () => {
  const {
    rows: [row],
  } = await server.services.database.shared.query('select * from users where id = $1', [
    firm.admin.id,
  ]);
  expect(row.password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(row)).not.toContain(
    new URL(firm.admin.otpauthUri).searchParams.get('secret'),
  );
});

test('a reset link works once, signs out everywhere, and still asks for the code', async () => {
  const planner = await firm.hire({ role: 'planner' });
  expect(await nobody.post('/auth/forgot-password', { email: freshEmail() })).toEqual(
    await nobody.post('/auth/forgot-password', planner.user),
  );
  await server.settle();
  const [, token] = /\/reset\/(\S+)/.exec(
    server.sent.emails.find(({ subject }) => subject.includes('password')).text,
  );

  expect(await nobody.post('/auth/reset-password', { token, password: NEW_PASSWORD })).toEqual({
    challenge: expect.any(String),
  });
  expect(await isSignedIn(planner)).toBe(false);
  await expect(nobody.post('/auth/reset-password', { token, password: PASSWORD })).rejects.toThrow(
    'link_expired',
  );
});

test('changing the password signs out the other devices, live streams included', async () => {
  const technician = await firm.hire();
  const elsewhere = callerFor(server.url, (await logIn(technician.user.email)).body.token);
  const stream = await fetch(`${server.url}/api/live`, {
    headers: { authorization: `Bearer ${elsewhere.token}` },
  });
  await expect(
    technician.put('/me/password', { currentPassword: 'wrong', password: NEW_PASSWORD }),
  ).rejects.toThrow('wrong_current_password');

  await technician.put('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
  await stream.text();
  expect([await isSignedIn(technician), await isSignedIn(elsewhere)]).toEqual([true, false]);
  await technician.post('/auth/logout');
  expect(await isSignedIn(technician)).toBe(false);
});

test('two-factor is a technician’s choice, and no planner’s', async () => {
  const technician = await firm.hire();
  const proof = { currentPassword: PASSWORD };
  const { otpauthUri } = await technician.post('/me/two-factor', proof);
  await technician.post('/me/two-factor/confirm', { code: codeFor(otpauthUri, server) });
  expect((await logIn(technician.user.email)).body).toEqual({ challenge: expect.any(String) });
  await technician.post('/me/two-factor/off', proof);
  expect((await logIn(technician.user.email)).body).toHaveProperty('token');
  await expect(firm.admin.post('/me/two-factor/off', proof)).rejects.toThrow('two_factor_required');
});

test('one person’s wrong passwords shut their account alone, known or not', async () => {
  const { user } = await firm.hire();
  for (const email of [user.email, freshEmail()]) {
    const statuses = [];
    for (let tries = 0; tries < 60; tries++) statuses.push((await logIn(email, 'wrong')).status);
    expect(statuses).toEqual([...Array(8).fill(401), ...Array(52).fill(429)]);
  }
  expect(Number((await logIn(user.email)).headers.get('retry-after'))).toBeGreaterThan(600);
  expect((await logIn(firm.admin.user.email)).status).toBe(200);
});

test('wrong codes are limited, whatever the challenge', async () => {
  const planner = await firm.hire({ role: 'planner' });
  for (let tries = 0; tries < 8; tries++) await answer(planner, 'nope');
  server.clock.advance(1);
  expect((await answer(planner, codeFor(planner.otpauthUri, server))).status).toBe(429);
});

test('without OPEN_SIGNUP only the first company can be set up', async () => {
  server.services.settings.OPEN_SIGNUP = false;
  expect(await nobody.get('/auth/signup')).toEqual({ open: false });
  await expect(createFirm(server)).rejects.toThrow('signup_closed');
});
