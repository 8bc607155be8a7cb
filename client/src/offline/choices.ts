import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What this device remembers of a person. A consent is undefined until it has been asked for. */
interface Choices {
  sharesLocation?: boolean;
  transcribes?: boolean;
  /** The jobs that they set under way with their own tap, the latest first. */
  tappedJobIds?: string[];
  /** The unread notices that have been announced. */
  announcedIds?: string[];
}

const useAllChoices = create<Record<string, Choices>>()(
  persist(() => ({}), { name: 'choices', storage: createJSONStorage(() => AsyncStorage) }),
);

const none: Choices = {};

export function useChoices(userId: string): Choices {
  return useAllChoices((all) => all[userId] ?? none);
}

export async function choicesOf(userId: string): Promise<Choices> {
  if (!useAllChoices.persist.hasHydrated()) await useAllChoices.persist.rehydrate();
  return useAllChoices.getState()[userId] ?? none;
}

export function choose(userId: string, changes: Choices): void {
  useAllChoices.setState((all) => ({ [userId]: { ...all[userId], ...changes } }));
}

export function reloadChoices(): unknown {
  return useAllChoices.persist.rehydrate();
}
