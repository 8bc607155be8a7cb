import type { GivenAnswer } from '@aplomb/domain/checklists/checklist';
import type { MissingItem } from '@aplomb/domain/interventions/completion';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { both } from '@aplomb/domain/text/localized';
import { draftAt, type DraftPlace, dropDrafts } from '@/offline/drafts';

/** Where each item of a checklist keeps the answer that is being typed, or cannot be saved yet. */
export function answerPlaces(
  userId: string,
  jobId: string | null,
  referenceCode: string,
): (item: { code: string }) => DraftPlace {
  return ({ code }) => ({ userId, jobId, name: `checklist/${referenceCode}/${code}` });
}

const beingSaved = new WeakSet<GivenAnswer>();

/** Drafts go only once they are safe elsewhere. One that was typed over meanwhile stays. */
export async function dropOnceSaved(
  answers: GivenAnswer[],
  saving: Promise<unknown>,
): Promise<void> {
  for (const answer of answers) beingSaved.add(answer);
  await saving.finally(() => answers.forEach((answer) => beingSaved.delete(answer)));
  dropDrafts(({ value }) => answers.some((answer) => answer === value));
}

/** The answers that completing a job now would leave behind, such as a not-ok with no comment. */
export function unsavedAnswers(userId: string, job: JobRecord): MissingItem[] {
  return job.checklists.flatMap(({ referenceCode, items }) => {
    const placeOf = answerPlaces(userId, job.id, referenceCode);
    return items
      .filter((item) => {
        const draft = draftAt<GivenAnswer>(placeOf(item));
        return draft && !beingSaved.has(draft);
      })
      .map(({ labels }): MissingItem => ({
        part: 'checklist',
        name: both(`a full answer to “${labels.en}”`, `une réponse complète à « ${labels.fr} »`),
      }));
  });
}
