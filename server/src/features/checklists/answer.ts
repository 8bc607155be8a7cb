import type { Received } from '@aplomb/domain/api/endpoint';
import { found } from '@aplomb/domain/api/problem';
import { withChecklistAnswers } from '@aplomb/domain/checklists/answering';
import {
  blankChecklist,
  type ChecklistAnswers,
  type JobChecklist,
} from '@aplomb/domain/checklists/checklist';
import type { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import { checkAnswers } from '@aplomb/domain/checklists/judging';
import { reconcileVersions } from '@aplomb/domain/checklists/versions';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { checkStillOpen } from '@aplomb/domain/trades/author';
import type { Acting } from '../../db/tenant';
import { syncDefect } from '../equipment/defects';
import { recordEvent } from '../interventions/events';
import { signal } from '../live/signal';
import { beginFieldWrite } from '../trades/fieldWrite';
import { alertOnDanger } from './danger';
import { readInstrument, storeAnswers } from './queries';
import { storeSheet } from './sheets';
import { readTemplate } from './templates';

/** A device that names a version held that checklist, even if the office has since taken it off the job. */
async function checklistHeld(
  acting: Acting,
  job: Pick<JobRecord, 'technicianId' | 'checklists'>,
  { referenceCode, version, items }: ChecklistAnswers,
): Promise<JobChecklist> {
  const current = job.checklists.find((checklist) => checklist.referenceCode === referenceCode);
  if (version === undefined || version === current?.version) return found(current);
  const template = await readTemplate(acting, referenceCode, version);
  const held = blankChecklist({ ...template, required: false }, acting.language);
  return current
    ? reconcileVersions(current, held, items, job.technicianId === acting.user.id)
    : held;
}

function gistOf({ outcome, completedAt, items }: JobChecklist): string {
  return JSON.stringify([outcome, completedAt !== null, items.map(({ comment }) => comment)]);
}

export async function answerChecklist(
  acting: Acting,
  input: Received<typeof checklistEndpoints.answer>,
): Promise<JobChecklist> {
  const { job: held, visited, by } = await beginFieldWrite(acting, input);
  const before = await checklistHeld(acting, held, input);
  const isTouched = (item: { code: string }): boolean =>
    input.items.some(({ code }) => code === item.code);
  if (before.items.some((item) => item.result && isTouched(item))) checkStillOpen(held, by);
  checkAnswers(before.items, input.items);

  const others = held.checklists.filter(
    ({ referenceCode }) => referenceCode !== input.referenceCode,
  );
  const job = {
    ...held,
    ...withChecklistAnswers({ ...held, checklists: [before, ...others] }, input, by),
  };
  const after = found(job.checklists[0]);
  if (after.instrumentId) after.instrument ??= await readInstrument(acting, after.instrumentId);

  const touched = after.items.filter(isTouched);
  await storeSheet(acting, job.id, after, 'all');
  const visit = { interventionId: job.id, siteId: visited.siteId };
  await storeAnswers(acting, visit, after.referenceCode, touched);
  if (job.nonCompliant !== held.nonCompliant)
    await acting.db
      .updateTable('interventions')
      .set({ nonCompliant: job.nonCompliant })
      .where('id', '=', job.id)
      .execute();

  for (const item of touched) {
    const earlier = found(before.items.find(({ code }) => code === item.code));
    // At a site that the job has left, only the author's own answer tells what is there.
    const own = item.otherAnswers.find(({ authorId }) => authorId === by.user.id);
    if (visited.siteId !== job.siteId) await syncDefect(acting, visit, after, { ...item, ...own });
    else if (item.result === 'nok' || earlier.result === 'nok')
      await syncDefect(acting, visit, after, item);
    await alertOnDanger(acting, job, visited, earlier, item);
  }

  const { referenceCode, names, outcome } = after;
  if (gistOf(after) === gistOf(before))
    await signal(acting, 'interventions', { office: true, userIds: [job.technicianId] });
  else
    await recordEvent(acting, job, {
      type: 'checklist_saved',
      facts: { referenceCode, names, outcome },
      at: by.at,
    });
  return after;
}
