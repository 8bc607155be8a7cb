import { can } from '@aplomb/domain/access/roles';
import { problems } from '@aplomb/domain/api/problem';
import { missingForCompletion } from '@aplomb/domain/interventions/completion';
import type { Intervention, StatusMove } from '@aplomb/domain/interventions/intervention';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import { checkMove, effectOfMove } from '@aplomb/domain/interventions/status';
import type { Acting } from '../../db/tenant';
import { admitWork } from '../captures/admission';
import { completionAwaitsReview } from '../field/overruled';
import { holdOwnJob } from './access';
import { bookingOf, deviceTime, recordEvent } from './events';
import { saveJob } from './queries';
import { recordOf } from './record';
import type { JobColumns } from './tables';
import { timeOnSite } from './timeOnSite';
import { checkVersion, updateJob } from './update';

/** A repeat changes nothing, unless it brings another date: that is planning. */
async function repeatMove(
  acting: Acting,
  job: Intervention,
  { status, plannedStart, version }: StatusMove,
): Promise<Intervention> {
  const takesDate = status === 'scheduled' || status === 'postponed';
  if (!takesDate || !plannedStart || plannedStart === job.plannedStart) return job;
  if (!can(acting.user, 'plan')) throw problems.forbidden();
  return updateJob(acting, { id: job.id, plannedStart, version });
}

export async function moveJob(
  acting: Acting,
  { id, ...move }: StatusMove & { id: string },
): Promise<Intervention> {
  const before = await holdOwnJob(acting, id);
  if (before.status === move.status) return repeatMove(acting, before, move);
  checkVersion(before, move.version);
  if (move.at) await admitWork(acting, before, deviceTime(acting, move.at));
  return applyMove(acting, before, move);
}

/** Moves a job that is already held, if the rules allow it. */
export async function applyMove(
  acting: Acting,
  before: Intervention,
  move: StatusMove,
): Promise<Intervention> {
  checkMove(acting.user, before, move);
  const at = deviceTime(acting, move.at);
  const changes: Partial<JobColumns> = effectOfMove(before, move, at);
  if (move.status === 'completed') {
    const missing = missingForCompletion(await recordOf(acting, before), acting.company);
    if (missing.length > 0) throw jobProblems.incomplete(missing);
    if (await completionAwaitsReview(acting, before, { at, outcome: move.outcome })) return before;
    changes.onSiteMin = await timeOnSite(acting, before, at);
  }
  if (changes.plannedStart !== undefined) changes.seenAt = null;
  return recordMove(acting, before, { status: move.status, at }, changes);
}

export async function recordMove(
  acting: Acting,
  before: Intervention,
  { status, at }: Pick<StatusMove, 'status' | 'at'>,
  changes: Partial<JobColumns>,
): Promise<Intervention> {
  const job = await saveJob(acting, before.id, changes);
  await recordEvent(acting, job, {
    type: 'status',
    facts: {
      from: before.status,
      to: status,
      outcome: job.outcome,
      before: bookingOf(before),
      after: bookingOf(job),
    },
    note: changes.postponeReason ?? changes.cancelReason,
    at,
  });
  return job;
}
