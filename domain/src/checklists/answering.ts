import type { JobRecord } from '../interventions/record';
import { type Authorship, mayReplace } from '../trades/author';
import {
  type ChecklistAnswers,
  type ChecklistItem,
  type GivenAnswer,
  itemAnswer,
  type JobChecklist,
} from './checklist';
import { judge } from './judging';
import { isNonCompliant, withOutcome } from './outcome';

type Job = Pick<JobRecord, 'technicianId' | 'checklists'>;

/** Between colleagues, the answer that does not count is kept beside the one that does. */
function answerItem(
  job: Job,
  item: ChecklistItem,
  given: GivenAnswer,
  by: Authorship,
): ChecklistItem {
  const answer = { ...judge(item, given).answer, authorId: by.user.id, answeredAt: by.at };
  const others = item.otherAnswers.filter(({ authorId }) => authorId !== by.user.id);
  const contested = item.result !== null && item.authorId !== by.user.id;
  if (!contested) return { ...item, ...answer, otherAnswers: others };

  const counts = mayReplace(job, by, item.authorId) && by.at >= (item.answeredAt ?? '');
  return counts
    ? { ...item, ...answer, otherAnswers: [...others, itemAnswer.parse(item)] }
    : { ...item, otherAnswers: answer.result ? [...others, answer] : others };
}

function answerChecklist(
  job: Job,
  checklist: JobChecklist,
  input: ChecklistAnswers,
  by: Authorship,
): JobChecklist {
  const { instrumentId = checklist.instrumentId } = input;
  return withOutcome({
    ...checklist,
    instrumentId,
    instrument: instrumentId === checklist.instrumentId ? checklist.instrument : null,
    items: checklist.items.map((item) => {
      const given = input.items.find(({ code }) => code === item.code);
      return given ? answerItem(job, item, given, by) : item;
    }),
  });
}

export function withChecklistAnswers(
  job: Job,
  input: ChecklistAnswers,
  by: Authorship,
): Pick<JobRecord, 'checklists' | 'nonCompliant'> {
  const checklists = job.checklists.map((checklist) =>
    checklist.referenceCode === input.referenceCode
      ? answerChecklist(job, checklist, input, by)
      : checklist,
  );
  return { checklists, nonCompliant: isNonCompliant(checklists) };
}
