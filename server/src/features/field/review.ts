import type { Page } from '@aplomb/domain/api/paging';
import { found, problems } from '@aplomb/domain/api/problem';
import { type Conflict, type Decision, mayAcceptWork } from '@aplomb/domain/field/conflict';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import { minutesOnSite } from '@aplomb/domain/interventions/timeOnSite';
import type { Acting } from '../../db/tenant';
import { recordEvent } from '../interventions/events';
import { recordMove } from '../interventions/move';
import { holdJob, readJob } from '../interventions/queries';
import { signal } from '../live/signal';
import { breaksTaken } from '../presence/queries';
import { awaitingReview, withBothVersions } from './conflicts';
import { planChangesOf } from './planChanges';
import type { StoredConflict } from './tables';

export async function listConflicts(
  acting: Acting,
  { id }: { id: string },
): Promise<Page<Conflict>> {
  const job = await readJob(acting, id);
  return {
    items: await withBothVersions(acting, awaitingReview(acting, job.id)),
    nextCursor: null,
  };
}

/** Completes the job in the name of the technician who did it, in the slot that they held. */
async function acceptWork(
  acting: Acting,
  before: Intervention,
  conflict: StoredConflict,
): Promise<void> {
  if (!mayAcceptWork(conflict, before))
    throw jobProblems.impossibleMove(before.status, 'completed');
  const { technicianId, outcome, unseenEventIds } = conflict;
  const end = found(conflict.completedAt);
  const worked = { start: conflict.arrivedAt ?? before.arrivedAt ?? end, end };
  const changes = await planChangesOf(acting, before.id);
  const held = changes.find(({ id }) => unseenEventIds.includes(id))?.facts.before;

  await recordMove(
    acting,
    before,
    { status: 'completed', at: end },
    {
      status: 'completed',
      technicianId,
      outcome,
      plannedStart: held?.plannedStart ?? worked.start,
      enRouteAt: conflict.enRouteAt ?? before.enRouteAt,
      arrivedAt: worked.start,
      completedAt: end,
      onSiteMin: minutesOnSite([worked], await breaksTaken(acting, technicianId, worked)),
      cancelReason: null,
    },
  );
  await signal(acting, 'interventions', { userIds: [before.technicianId] });
}

export async function reviewConflict(
  acting: Acting,
  { id, decision }: { id: string; decision: Decision },
): Promise<Record<string, never>> {
  const { db, now } = acting;
  const { interventionId } = found(
    await db
      .selectFrom('conflicts')
      .select('interventionId')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const job = await holdJob(acting, interventionId);
  const conflict = await db
    .updateTable('conflicts')
    .set({ reviewedAt: now })
    .where('id', '=', id)
    .where('reviewedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!conflict) throw problems.staleVersion();

  await recordEvent(acting, job, { type: 'conflict_reviewed', facts: { decision } });
  if (decision === 'accept_work') await acceptWork(acting, job, conflict);
  return {};
}
