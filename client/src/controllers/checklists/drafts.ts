import type { GivenAnswer } from '@aplomb/domain/checklists/checklist';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Whose checklist a draft belongs to. The editor's preview has no job. */
export interface DraftOwner {
  userId: string;
  jobId: string | null;
  referenceCode: string;
}

interface Draft extends DraftOwner {
  answer: GivenAnswer;
}

/** Answers being typed, or that cannot be saved yet. They are kept on the device key by key. */
export const useDrafts = create<{ drafts: Draft[] }>()(
  persist(() => ({ drafts: [] as Draft[] }), {
    name: 'checklist-drafts',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ drafts }) => ({ drafts: drafts.filter(({ jobId }) => jobId) }),
  }),
);

export function isOwnedBy(
  draft: DraftOwner,
  { userId, jobId, referenceCode }: DraftOwner,
): boolean {
  return draft.userId === userId && draft.jobId === jobId && draft.referenceCode === referenceCode;
}

export function dropDrafts(matches: (draft: Draft) => boolean): void {
  useDrafts.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => !matches(draft)) }));
}

export function keepDraft(owner: DraftOwner, answer: GivenAnswer): void {
  const replaced = (draft: Draft): boolean =>
    isOwnedBy(draft, owner) && draft.answer.code === answer.code;
  useDrafts.setState(({ drafts }) => ({
    drafts: [...drafts.filter((draft) => !replaced(draft)), { ...owner, answer }],
  }));
}
