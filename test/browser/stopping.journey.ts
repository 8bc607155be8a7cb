import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import { newFirm } from '../support/firm';
import { surroundings } from '../support/surroundings';

const ways = {
  'npm alone, as a container does': (pid: number) => process.kill(pid, 'SIGTERM'),
  'all its processes, as Ctrl-C does': (pid: number) => process.kill(-pid, 'SIGINT'),
};

for (const [way, signal] of Object.entries(ways)) {
  test(`npm start finishes a request in flight when a signal stops ${way}`, async () => {
    const { environment, clear } = await surroundings();
    const PORT = String(await getPort());
    const api = `http://127.0.0.1:${PORT}/api`;
    const isListening = () => fetch(`${api}/health`).then(Boolean, () => false);
    const env = { ...process.env, ...environment, PORT };
    const npm = spawn('npm', ['start'], { env, detached: true, stdio: 'ignore' });
    const ended = once(npm, 'exit');
    try {
      await expect.poll(isListening, { timeout: 30_000 }).toBe(true);
      const headers = { 'content-type': 'application/json', expect: '100-continue' };
      const signUp = request(`${api}/auth/signup`, { method: 'POST', headers });
      await once(signUp, 'continue');

      signal(npm.pid);
      await expect.poll(isListening).toBe(false);
      // A repeat must not cut the shutdown short.
      signal(npm.pid);
      const [response] = await once(signUp.end(JSON.stringify(newFirm())), 'response');
      expect(response.statusCode).toBe(200);
      expect(await ended).toEqual([0, null]);
    } finally {
      if (await isListening()) process.kill(-npm.pid, 'SIGKILL');
      await clear();
    }
  });
}
