import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { RequestHandler } from 'express';
import { createApp } from './app';
import { openLiveHub } from './features/live/hub';
import { startWorker } from './queue/worker';
import type { Services } from './services/services';

/** Longer than a proxy's usual minute, or it would reuse a connection just as we close it. */
const KEEP_ALIVE_MS = 65_000;

interface Options {
  /** Answers whatever the API and the public pages do not. */
  webApp: RequestHandler;
  host?: string;
  backgroundWork?: boolean;
}

export interface Running {
  http: Server;
  /** Finishes the requests and tasks in flight, then lets go of everything. */
  stop(): Promise<void>;
}

export async function serve(
  services: Services,
  { webApp, host, backgroundWork = true }: Options,
): Promise<Running> {
  const hub = await openLiveHub(services);
  const http = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    createApp(services, hub).use(webApp),
  );
  await once(http.listen(services.settings.PORT, host), 'listening');
  // Read ahead, so that the first address typed does not wait for it.
  if (backgroundWork) void services.geocoder.search('', { country: '' });
  const worker = backgroundWork ? await startWorker(services) : null;
  return {
    http,
    stop: async () => {
      const closed = once(http.close(), 'close');
      await hub.close();
      const sweep = setInterval(() => http.closeIdleConnections(), 50);
      await Promise.all([closed, worker?.stop()]);
      clearInterval(sweep);
      await Promise.all([services.renderer.close(), services.database.close()]);
    },
  };
}
