import { later } from '../time/calendar';
import type { ChecklistItem, ChecklistOutcome, JobChecklist } from './checklist';

type Answered = Pick<JobChecklist, 'items'>;

/** `recorded` is a finished list that holds notes and figures, but nothing that could fail. */
export type Standing =
  ChecklistOutcome | 'unanswered' | 'unfinished' | 'not_applicable' | 'recorded';

export function itemsLeft({ items }: Answered): number {
  return items.filter((item) => !item.optional && item.result === null).length;
}

/** Whether an ok on this item says that something passed, rather than that it was noted. */
export function isVerdict({ kind, level, options = [] }: ChecklistItem): boolean {
  return (
    kind === 'check' || kind === 'tick' || level !== null || options.some(({ fails }) => fails)
  );
}

export function standingOf({ items }: Answered): Standing {
  if (items.some(({ result }) => result === 'nok')) return 'non_compliant';
  if (items.every(({ result }) => result === null)) return 'unanswered';
  if (itemsLeft({ items }) > 0) return 'unfinished';
  const passed = items.filter(({ result }) => result === 'ok');
  if (passed.length === 0) return 'not_applicable';
  return passed.some(isVerdict) ? 'compliant' : 'recorded';
}

export function withOutcome(checklist: JobChecklist): JobChecklist {
  const standing = standingOf(checklist);
  const finished = standing !== 'unanswered' && itemsLeft(checklist) === 0;
  return {
    ...checklist,
    outcome: standing === 'compliant' || standing === 'non_compliant' ? standing : null,
    completedAt: finished
      ? checklist.items.map(({ answeredAt }) => answeredAt ?? '').reduce(later)
      : null,
  };
}

/** How many answers the job's required checklists still wait for. */
export function checksLeft(checklists: JobChecklist[]): number {
  return checklists.reduce((sum, list) => sum + (list.required ? itemsLeft(list) : 0), 0);
}

export function isNonCompliant(checklists: JobChecklist[]): boolean {
  return checklists.some(({ outcome }) => outcome === 'non_compliant');
}
