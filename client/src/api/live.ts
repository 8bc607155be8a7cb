import { liveStream, type Topic } from '@aplomb/domain/notifications/live';
import { createParser } from 'eventsource-parser';
import { create } from 'zustand';
import { credentialHeaders } from '@/device/credentials';
import { urlOf } from './http';
import { queryClient } from './queries';
import { refreshSession } from './session';

const RECONNECT_MS = 2000;
const GATHER_MS = 100;
// The server sends a comment every 10 seconds, so a longer silence is a dead link.
const SILENCE_MS = 25_000;

const useLink = create(() => ({ failures: 0 }));

/** True once reconnecting has failed: a stream that merely ends comes back at once. */
export function useLiveLost(): boolean {
  return useLink(({ failures }) => failures > 1);
}

const stale = new Set<Topic>();
let refreshing = false;

/** Refreshes in rounds, so that a burst of events costs one request for each open query. */
async function refresh(topic: Topic): Promise<void> {
  stale.add(topic);
  if (refreshing) return;
  refreshing = true;
  while (stale.size > 0) {
    await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
    const topics = [...stale];
    stale.clear();
    await queryClient.invalidateQueries({
      predicate: ({ meta }) => topics.some((changed) => meta?.follows?.includes(changed)),
    });
  }
  refreshing = false;
}

async function listen(link: AbortController): Promise<void> {
  let watchdog = setTimeout(() => link.abort(), SILENCE_MS);
  const response = await fetch(urlOf(liveStream, {}), {
    headers: credentialHeaders(),
    signal: link.signal,
  });
  const reader = response.body?.getReader();
  if (!response.ok || !reader) return;

  useLink.setState({ failures: 0 });
  // Catches up on whatever happened while the stream was down.
  void queryClient.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.follows) });
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent: ({ data }) => void refresh((JSON.parse(data) as { topic: Topic }).topic),
  });
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => link.abort(), SILENCE_MS);
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** Keeps the live stream open until the returned function is called. */
export function followLive(): () => void {
  let link: AbortController;
  let retry: ReturnType<typeof setTimeout>;
  let stopped = false;

  const connect = async (): Promise<void> => {
    link = new AbortController();
    // The server ends or refuses a stream when rights change, so the session is read again.
    await listen(link)
      .then(refreshSession)
      .catch(() => undefined);
    if (stopped) return;
    useLink.setState(({ failures }) => ({ failures: failures + 1 }));
    retry = setTimeout(connect, RECONNECT_MS);
  };
  void connect();

  return () => {
    stopped = true;
    clearTimeout(retry);
    link.abort();
  };
}
