import type { FieldJob } from '@aplomb/domain/field/days';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { create } from 'zustand';
import { queryClient } from '@/api/queries';
import { largeStorage } from '@/device/shelf';
import { fieldKitOf } from './fieldKit';
import { keepPictures } from './keptPictures';
import { keptPhotoKeys, keptQueries } from './keptQueries';

const KEPT_FRESH_MS = 5 * 60_000;

/** Whether the device refused the latest copy of the days. */
export const useCacheState = create(() => ({ full: false }));

let opened: { userId: string; restored: Promise<void>; unsubscribe(): void } | null = null;

/** A failed request holds the token, so only the data is written. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    state: { ...state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

async function setItem(key: string, value: string): Promise<void> {
  // Writes are throttled, and one may fall due after signing out.
  if (!opened) return;
  const full = await largeStorage.setItem(key, value).then(
    () => false,
    () => true,
  );
  useCacheState.setState({ full });
}

const persister = createAsyncStoragePersister({
  key: 'days',
  storage: { ...largeStorage, setItem },
  throttleTime: 250,
  serialize,
});

function keptHashes(userId: string): string[] {
  const { daysQuery, heldDays } = fieldKitOf(userId);
  return [daysQuery, ...keptQueries(heldDays()?.jobs ?? [])].map(({ queryKey }) =>
    hashKey(queryKey),
  );
}

/** Brings back this person's cached days, and keeps them from now on. Anyone else's are dropped. */
export function openCache(userId: string): Promise<void> {
  if (opened?.userId === userId) return opened.restored;
  opened?.unsubscribe();

  const options = { queryClient, persister, buster: userId };
  const hydrateOptions = { defaultOptions: { queries: { gcTime: Infinity } } };
  const restored = persistQueryClientRestore({
    ...options,
    hydrateOptions,
    maxAge: Infinity,
  }).catch(() => undefined);

  const saveAfter = async (changed: Query): Promise<void> => {
    await restored;
    const kept = keptHashes(userId);
    const isKept = ({ queryHash, state }: Query): boolean =>
      state.data !== undefined && kept.includes(queryHash);
    if (isKept(changed))
      await persistQueryClientSave({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery: isKept },
      });
  };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') void saveAfter(event.query);
  });
  opened = { userId, restored, unsubscribe };
  return restored;
}

export async function fetchKeptQueries(userId: string): Promise<void> {
  const jobs = (): FieldJob[] => fieldKitOf(userId).heldDays()?.jobs ?? [];
  for (const query of keptQueries(jobs()))
    await queryClient.prefetchQuery({ ...query, staleTime: KEPT_FRESH_MS, gcTime: Infinity });
  await keepPictures(keptPhotoKeys(jobs())).catch(() => useCacheState.setState({ full: true }));
}

/** Leaves nothing of a person on the device but their unsent work. */
export async function clearCache(userId: string): Promise<void> {
  opened?.unsubscribe();
  opened = null;
  queryClient.clear();
  await persister.removeClient();
  await keepPictures([]);
  await fieldKitOf(userId).outbox.remove(({ delivered }) => Boolean(delivered));
}
