import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';

/** Runs a server as a process of its own, and waits until its health route answers. */
export async function startProcess(entry: string, environment: Record<string, string>) {
  const port = environment.PORT ?? String(await getPort());
  const loader = entry.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loader, entry], {
    env: { ...process.env, ...environment, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const ended = once(child, 'exit');
  const killWithParent = () => child.kill('SIGKILL');
  process.once('exit', killWithParent);

  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/api/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`${entry} stopped before it was ready.`);
    await sleep(100);
  }
  return {
    url,
    pid: child.pid,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await ended;
      process.off('exit', killWithParent);
      return exitCode;
    },
  };
}
