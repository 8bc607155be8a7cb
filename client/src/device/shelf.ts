import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import type { Entry } from '@/offline/entry';
import type { Outbox, Shelf } from '@/offline/outbox';
import { localTurns } from '@/offline/turns';
import { keepFile, removeFile } from './keptFiles';

const parse = (stored: string | null): Entry | undefined =>
  stored ? JSON.parse(stored) : undefined;

export function shelfOf(userId: string): Shelf {
  const prefix = `outbox/${userId}/`;
  return {
    list: async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return (await AsyncStorage.multiGet(keys)).flatMap(([, stored]) => parse(stored) ?? []);
    },
    get: async (id) => parse(await AsyncStorage.getItem(prefix + id)),
    put: (entry) => AsyncStorage.setItem(prefix + entry.id, JSON.stringify(entry)),
    remove: (id) => AsyncStorage.removeItem(prefix + id),
    keepFile,
    removeFile,
    inTurn: localTurns(),
  };
}

/** A phone's writes go on after the app has left the screen, so none is left over. */
export function carryOver(_userId: string, _outbox: Outbox): void {}

export interface LargeStorage {
  getItem(key: string): Promise<string | undefined>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The value, then the next one while it is being written. */
const filesOf = (key: string): [File, File] => [
  new File(Paths.document, `${key}.json`),
  new File(Paths.document, `${key}.next.json`),
];

/** In files, because Android's AsyncStorage holds 2 MB an entry and the outbox needs its room. */
export const largeStorage: LargeStorage = {
  getItem: async (key) =>
    filesOf(key)
      .find((file) => file.exists)
      ?.text(),
  setItem: async (key, value) => {
    const [current, next] = filesOf(key);
    next.write(value);
    next.moveSync(current, { overwrite: true });
  },
  removeItem: async (key) =>
    filesOf(key)
      .filter((file) => file.exists)
      .forEach((file) => file.delete()),
};

// A phone runs one copy of the app, so nothing changes its storage from elsewhere.

export function onShelfChange(_listener: () => void): void {}

export function onStoredElsewhere(_listener: () => void): () => void {
  return () => undefined;
}
