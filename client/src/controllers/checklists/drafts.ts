import type { GivenAnswer } from '@aplomb/domain/checklists/checklist';
import type { MissingItem } from '@aplomb/domain/interventions/completion';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { both } from '@aplomb/domain/text/localized';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Whose checklist a draft belongs to. The editor's preview has no job. */
interface DraftOwner {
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

const beingSaved = new WeakSet<GivenAnswer>();

/** Drafts go only once they are safe elsewhere. One that was typed over meanwhile stays. */
export async function dropOnceSaved(
  answers: GivenAnswer[],
  saving: Promise<unknown>,
): Promise<void> {
  for (const answer of answers) beingSaved.add(answer);
  await saving.finally(() => answers.forEach((answer) => beingSaved.delete(answer)));
  dropDrafts(({ answer }) => answers.includes(answer));
}

/** The answers that completing a job now would leave behind, such as a not-ok with no comment. */
export function unsavedAnswers(userId: string, job: JobRecord): MissingItem[] {
  const waiting = useDrafts.getState().drafts.filter(({ answer }) => !beingSaved.has(answer));
  return job.checklists.flatMap(({ referenceCode, items }) => {
    const own = waiting.filter((draft) =>
      isOwnedBy(draft, { userId, jobId: job.id, referenceCode }),
    );
    return items
      .filter(({ code }) => own.some(({ answer }) => answer.code === code))
      .map(({ labels }): MissingItem => ({
        part: 'checklist',
        name: both(`a full answer to “${labels.en}”`, `une réponse complète à « ${labels.fr} »`),
      }));
  });
}
