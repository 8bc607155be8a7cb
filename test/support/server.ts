import path from 'node:path';
import { assembleServices } from '@aplomb/server/assemble';
import { builtWebApp } from '@aplomb/server/http/webApp';
import { workerOptions } from '@aplomb/server/queue/worker';
import { serve } from '@aplomb/server/serve';
import { readSettings } from '@aplomb/server/settings';
import getPort from 'get-port';
import { runOnce } from 'graphile-worker';
import { recordedPushes, recordedTexts } from '../../dev/standIns';
import { fakeGeocoder } from './fakeGeocoder';
import { surroundings } from './surroundings';

/** A clock that runs, and that a test can set. */
function settableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    set: (instant: string) => void (offsetMs = Date.parse(instant) - Date.now()),
    advance: (minutes: number) => void (offsetMs += minutes * 60_000),
    reset: () => void (offsetMs = 0),
  };
}

/** The real server on a database of its own. Without `backgroundWork`, `settle` runs the queue. */
export async function startServer({
  backgroundWork = false,
  realGeocoder = false,
  environment = {},
} = {}) {
  const { sent, clear, ...around } = await surroundings();
  const clock = settableClock();
  const settings = readSettings({
    ...around.environment,
    PORT: String(await getPort()),
    OPEN_SIGNUP: 'true',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...environment,
  });
  const real = await assembleServices(settings, {
    clock,
    sms: recordedTexts(sent),
    ...(!realGeocoder && { geocoder: fakeGeocoder }),
  });
  const services = { ...real, push: recordedPushes(sent, real.push) };
  const webApp = builtWebApp(path.resolve('client/dist'), settings);
  const running = await serve(services, { webApp, host: '127.0.0.1', backgroundWork });

  return {
    url: settings.PUBLIC_URL,
    services,
    sent,
    clock,
    /** Runs the queued tasks that are due on the test's clock, or within `aheadMin` of it. */
    async settle(aheadMin = 0) {
      await services.database.shared.query(
        `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs
         where run_at <= $1::timestamptz + make_interval(mins => $2)`,
        [clock.now(), aheadMin],
      );
      await runOnce(workerOptions(services));
      // The queue returns before it has recorded its last task's end.
      const held = 'select from graphile_worker.jobs where locked_at is not null';
      while ((await services.database.shared.query(held)).rowCount) continue;
    },
    async stop() {
      await running.stop();
      await clear();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
