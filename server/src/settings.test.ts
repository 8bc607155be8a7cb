import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import getPort from 'get-port';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForSuite } from '../../test/support/suite';
import { assembleServices } from './assemble';
import { serve } from './serve';
import { blame, readSettings } from './settings';

const { DATABASE_URL, APP_SECRET, FILES_DIR, PORT } = (await serverForSuite()).services.settings;
const working = { DATABASE_URL, APP_SECRET, FILES_DIR, PORT: '0', LOG_LEVEL: 'silent' };
const bucketAt = (port) => ({
  S3_ENDPOINT: `http://127.0.0.1:${port}`,
  S3_BUCKET: 'aplomb',
  S3_ACCESS_KEY_ID: 'key',
  S3_SECRET_ACCESS_KEY: 'secret',
});

/** Starts a second copy and stops it. Returns what it warned of. */
async function start(changes) {
  const services = await assembleServices(readSettings({ ...working, ...changes }));
  const warn = vi.spyOn(services.log, 'warn');
  const options = { webApp: vi.fn(), host: '127.0.0.1', backgroundWork: false };
  const running = await serve(services, options).catch(async (error) => {
    await services.database.tenants.end();
    throw error;
  });
  await running.stop();
  return warn.mock.calls.map(([, message]) => message);
}

test.each([
  ['APP_SECRET', 'too short'],
  ['DATABASE_URL', 'localhost/aplomb'],
  ['PUBLIC_URL', 'aplomb.example'],
  ['SMTP_URL', 'mail.example'],
  ['TRUST_PROXY', 'nginx'],
  ['DATABASE_URL', DATABASE_URL.replace('aplomb_test', 'aplomb_none')],
  ['FILES_DIR', import.meta.filename],
  ['PORT', String(PORT)],
])('a wrong %s stops the start, under its name', async (name, value) => {
  await expect(start({ [name]: value })).rejects.toThrow(new RegExp(`^${name}: \\w`));
});

test.each([
  ['1', 1],
  ['true', true],
  ['loopback, 10.0.0.0/8,fe80::/10', 'loopback, 10.0.0.0/8,fe80::/10'],
])('TRUST_PROXY takes %s', (TRUST_PROXY, read) => {
  expect(readSettings({ ...working, TRUST_PROXY }).TRUST_PROXY).toBe(read);
});

test('a failure with no message is told by its code', () => {
  const refusals = Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' });
  expect(() => blame('DATABASE_URL')(refusals)).toThrow('DATABASE_URL: ECONNREFUSED');
});

test('checking the file store leaves nothing in it', async () => {
  expect(await start({})).toEqual([]);
  expect(await readdir(FILES_DIR)).toEqual([]);
});

test('a bucket that refuses stops the start, and one that is away does not', async () => {
  const refusing = createServer((_, response) =>
    response.writeHead(403).end('<Error><Code>AccessDenied</Code><Message>No</Message></Error>'),
  );
  await once(refusing.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void refusing.close());

  await expect(start(bucketAt(refusing.address().port))).rejects.toThrow('The S3 settings: No');
  expect(await start(bucketAt(await getPort()))).toEqual(['S3_ENDPOINT does not answer']);
});
