import {
  type ChecklistAnswers,
  type ChecklistItem,
  itemAnswer,
  type JobChecklist,
} from './checklist';

/**
 * Readies a job's checklist for answers given to another version, which the device `held`. Those
 * answers are judged by its questions, and no earlier answer is dropped. If `adopt` is set, its
 * other questions also replace the ones that nobody has answered.
 */
export function reconcileVersions(
  current: JobChecklist,
  held: JobChecklist,
  given: ChecklistAnswers['items'],
  adopt: boolean,
): JobChecklist {
  const base = adopt ? held : current;
  const items = new Map<string, ChecklistItem>(base.items.map((item) => [item.code, item]));
  for (const item of current.items) if (item.authorId) items.set(item.code, item);

  for (const asked of held.items) {
    if (!given.some(({ code }) => code === asked.code)) continue;
    const standing = items.get(asked.code) ?? asked;
    items.set(asked.code, {
      ...asked,
      ...itemAnswer.parse(standing),
      otherAnswers: standing.otherAnswers,
    });
  }
  const { required, instrumentId, instrument } = current;
  return { ...base, required, instrumentId, instrument, items: [...items.values()] };
}
