import { fieldProblems } from '@aplomb/domain/field/problems';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { toastFailure } from '@/context/feedback';

/** Whose draft it is, and of which form or checklist item. One with no job is not stored. */
export interface DraftPlace {
  userId: string;
  jobId: string | null;
  name: string;
}

interface Draft extends DraftPlace {
  value: unknown;
}

const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() => toastFailure(fieldProblems.deviceFull())),
};

/** What is being typed and is not fit for the outbox yet. It is kept on the device key by key. */
export const useDrafts = create<{ drafts: Draft[] }>()(
  persist(() => ({ drafts: [] as Draft[] }), {
    name: 'drafts',
    storage: createJSONStorage(() => storage),
    partialize: ({ drafts }) => ({ drafts: drafts.filter(({ jobId }) => jobId) }),
  }),
);

export function isAt({ userId, jobId, name }: DraftPlace): (draft: Draft) => boolean {
  return (draft) => draft.userId === userId && draft.jobId === jobId && draft.name === name;
}

export function draftAt<Value>(
  place: DraftPlace,
  among: Draft[] = useDrafts.getState().drafts,
): Value | undefined {
  return among.find(isAt(place))?.value as Value | undefined;
}

export function keepDraft(place: DraftPlace, value: unknown): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: [...drafts.filter((draft) => !isAt(place)(draft)), { ...place, value }],
  }));
}

export function dropDrafts(matches: (draft: Draft) => boolean): void {
  const { drafts } = useDrafts.getState();
  // An idle write would wipe the stored drafts if it came before they were read.
  if (drafts.some(matches))
    useDrafts.setState({ drafts: drafts.filter((draft) => !matches(draft)) });
}
