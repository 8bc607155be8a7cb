import { expect, test } from 'vitest';
import { callerFor } from '../../../test/support/caller';
import { createFirm } from '../../../test/support/firm';
import { serverForSuite } from '../../../test/support/suite';
import { SESSION_MIN } from './token';

const server = await serverForSuite();
const statusFor = async (token) =>
  (await callerFor(server.url, token).send('GET', '/session')).status;

test('a token that has worked stops once it is altered, expired or signed out', async () => {
  const { admin } = await createFirm(server);
  expect(await statusFor(admin.token)).toBe(200);
  expect(await statusFor(admin.token.slice(0, -4))).toBe(401);

  server.clock.advance(SESSION_MIN + 1);
  expect(await statusFor(admin.token)).toBe(401);

  server.clock.reset();
  await admin.post('/auth/logout');
  expect(await statusFor(admin.token)).toBe(401);
});
