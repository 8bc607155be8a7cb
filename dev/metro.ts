import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { createProxyMiddleware, type RequestHandler } from 'http-proxy-middleware';

const quietAndOffline = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Asks for the app's code as a browser will, so that it is built while the demo is seeded. */
async function warmUp(target: string): Promise<void> {
  const page = await (await fetch(target)).text();
  const [, script = ''] = /<script src="([^"]+)"/.exec(page) ?? [];
  await fetch(new URL(script, target), { method: 'HEAD' });
}

/** Starts the app's bundler on loopback, and returns a proxy to it once it answers. */
export async function startMetro(): Promise<RequestHandler> {
  const port = await getPort();
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expo, 'start', '--localhost', '--port', String(port)], {
    cwd: new URL('../client', import.meta.url),
    // One bundle: built lazily, each chunk would bring a wait of its own.
    env: { ...process.env, ...quietAndOffline, EXPO_NO_METRO_LAZY: '1' },
    // Its own banner would print a second address.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());

  const target = `http://localhost:${port}`;
  while (!(await fetch(`${target}/status`).catch(() => null))) {
    if (metro.exitCode !== null) throw new Error('The bundler stopped before it was ready.');
    await sleep(250);
  }
  warmUp(target).catch(() => undefined);
  return createProxyMiddleware({ target, changeOrigin: true, headers: { origin: target } });
}
