import { EventEmitter } from 'node:events';
import pg from 'pg';
import { connectionChecks } from '../../db/database';
import type { Services } from '../../services/services';
import { LIVE_CHANNEL, type Signal } from './signal';

export interface LiveHub {
  /** `end` is called when signals may have been missed: the app reconnects and catches up. */
  follow(companyId: string, hear: (signal: Signal) => void, end: () => void): () => void;
  close(): Promise<void>;
}

const RECONNECT_MS = 1000;

export async function openLiveHub({ settings, log }: Services): Promise<LiveHub> {
  const followers = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const listen = async (): Promise<void> => {
    client = new pg.Client({ connectionString: settings.DATABASE_URL, ...connectionChecks });
    client.on('error', () => log.warn('Live events interrupted'));
    client.once('end', reconnect);
    client.on('notification', ({ payload = '' }) => {
      const signal = JSON.parse(payload) as Signal;
      followers.emit(signal.companyId, signal);
    });
    await client.connect();
    await client.query(`listen ${LIVE_CHANNEL}`);
    followers.emit('end');
  };
  const reconnect = (): void => {
    // A failed attempt ends its client, which brings the next one.
    retry = setTimeout(() => listen().catch(() => undefined), RECONNECT_MS);
  };

  await listen();
  return {
    follow: (companyId, hear, end) => {
      if (closed) setImmediate(end);
      followers.on(companyId, hear).on('end', end);
      return () => followers.off(companyId, hear).off('end', end);
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      followers.emit('end');
      await client.off('end', reconnect).end();
    },
  };
}
