import { Mutex } from 'async-mutex';
import type { Shelf } from './outbox';

/** Turn-taking for storage that one running app has to itself. */
export function localTurns(): Shelf['inTurn'] {
  const locks: Record<string, Mutex> = {};
  return (name, work) => (locks[name] ??= new Mutex()).runExclusive(work);
}
