import { createStore, del, get, set, values } from 'idb-keyval';
import { toastFailure } from '@/context/feedback';
import type { NewEntry } from '@/offline/entry';
import type { Outbox, Shelf } from '@/offline/outbox';
import { localTurns } from '@/offline/turns';
import { keepFile, removeFile } from './keptFiles';
import type { LargeStorage } from './shelf';

const otherTabs = new BroadcastChannel('outbox');
const tellOtherTabs = (): void => otherTabs.postMessage(null);

export function shelfOf(userId: string): Shelf {
  const entries = createStore(`aplomb-outbox-${userId}`, 'entries');
  const acrossTabs: Shelf['inTurn'] = async (name, work) =>
    navigator.locks.request(`${userId} ${name}`, work);
  return {
    list: () => values(entries),
    get: (id) => get(id, entries),
    put: (entry) => set(entry.id, entry, entries).then(tellOtherTabs),
    remove: (id) => del(id, entries).then(tellOtherTabs),
    keepFile,
    removeFile,
    // Without HTTPS there are no locks across tabs, and the server drops what two of them repeat.
    inTurn: isSecureContext ? acrossTabs : localTurns(),
  };
}

/**
 * A page that closes cannot wait for its database. It leaves its last keystrokes in the one storage
 * that writes at once, and another tab, or else the next page, takes them up.
 */
export function carryOver(userId: string, outbox: Outbox): void {
  const key = `unwritten/${userId}`;
  const takeUp = (): void => {
    const left: NewEntry[] = JSON.parse(localStorage.getItem(key) ?? '[]');
    localStorage.removeItem(key);
    for (const entry of left) outbox.add(entry).catch(toastFailure);
  };
  takeUp();
  addEventListener('storage', takeUp);
  addEventListener('pageshow', takeUp);
  addEventListener('pagehide', () => {
    const left = outbox.unwritten.filter(({ file }) => !file);
    if (left.length > 0) localStorage.setItem(key, JSON.stringify(left));
  });
}

const cache = createStore('aplomb-cache', 'values');

export const largeStorage: LargeStorage = {
  getItem: (key) => get(key, cache),
  setItem: (key, value) => set(key, value, cache),
  removeItem: (key) => del(key, cache),
};

export function onShelfChange(listener: () => void): void {
  otherTabs.addEventListener('message', listener);
}

export function onStoredElsewhere(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
