import { sharePosition } from '@/offline/positions';
import { onFix } from './location';

onFix(sharePosition);

/** Stores the app itself for use offline, and asks the browser never to evict unsent work. */
export async function prepareForFieldWork(): Promise<void> {
  // The worker lists a build's files, and Metro's development server has none.
  if (!__DEV__) await navigator.serviceWorker.register('/service-worker.js');
  await navigator.storage.persist();
}
