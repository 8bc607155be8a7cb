import { once } from 'node:events';
import type { Server } from 'node:http';
import type { RequestHandler } from 'express';
import { createApp } from './app';
import { openLiveHub } from './features/live/hub';
import { drain, serverFor } from './http/server';
import { startWorker } from './queue/worker';
import { checkFileStore } from './services/checkFileStore';
import type { Services } from './services/services';
import { blame } from './settings';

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
  await checkFileStore(services);
  const hub = await openLiveHub(services);
  const http = serverFor(createApp(services, hub).use(webApp));
  await once(http.listen(services.settings.PORT, host), 'listening').catch(blame('PORT'));
  // Read ahead, so that the first address typed does not wait for it.
  if (backgroundWork) void services.geocoder.search('', { country: '' });
  const worker = backgroundWork ? await startWorker(services) : null;
  return {
    http,
    stop: async () => {
      await Promise.all([drain(http), hub.close(), worker?.stop()]);
      await Promise.all([services.renderer.close(), services.database.close()]);
    },
  };
}
