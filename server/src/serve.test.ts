import { once } from 'node:events';
import { request } from 'node:http';
import express from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFirm } from '../../test/support/firm';
import { startServer } from '../../test/support/server';
import { drain, serverFor } from './http/server';

test('a live stream that opens as the server stops does not hold it up', async () => {
  const server = await startServer();
  const { admin } = await createFirm(server);
  const { tenants } = server.services.database;
  let stopped;
  vi.spyOn(tenants, 'connect').mockImplementationOnce(() => {
    stopped = server.stop();
    return tenants.connect();
  });
  expect((await admin.send('GET', '/live')).status).toBe(200);
  await expect(stopped).resolves.toBeUndefined();
});

test('a caller who has stalled is given a minute, then cut off', async () => {
  const server = serverFor(express().use(() => undefined));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cutOff = once(request(`http://127.0.0.1:${server.address().port}`).end(), 'error');
  const [{ socket }] = await once(server, 'request');

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const drained = drain(server);
  vi.advanceTimersByTime(59_000);
  expect(socket.destroyed).toBe(false);
  vi.advanceTimersByTime(1000);
  await drained;
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
});
