import { isOverruled } from '@aplomb/domain/field/conflict';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { effectOfMove, mayMove } from '@aplomb/domain/interventions/status';
import type { Acting } from '../../db/tenant';
import { admitWork } from '../captures/admission';
import { checkOwnJob } from '../interventions/access';
import { deviceTime } from '../interventions/events';
import { applyMove, recordMove } from '../interventions/move';
import { holdJob } from '../interventions/queries';
import { latestOwnConflict } from './conflicts';
import { keepForOffice, type TimedMove } from './overruled';
import { planChangesOf } from './planChanges';
import type { StoredConflict } from './tables';

async function overrulingConflict(
  acting: Acting,
  job: Intervention,
  move: TimedMove,
): Promise<StoredConflict | null> {
  const { user, company } = acting;
  const crossing = await admitWork(acting, job, move.at);
  if (crossing) {
    const { conflict, unseen } = crossing;
    const ruledOut = isOverruled(job, { ...move, authorId: user.id, unseen }, company.timeZone);
    return ruledOut || conflict.holdsMessages ? conflict : null;
  }
  if (mayMove(user, job.status, move.status)) return null;

  // The phone has heard of the change by now, but not that its last move was overruled by it.
  const latest = await latestOwnConflict(acting, job);
  return latest?.reached && mayMove(user, latest.reached, move.status) ? latest : null;
}

/** When this person set out for a job that an edit, since undone, put back to scheduled. */
async function lostDeparture(acting: Acting, job: Intervention): Promise<string | null> {
  if (job.status !== 'scheduled') return null;
  const changes = await planChangesOf(acting, job.id);
  const last = changes.findLast((change) => change.type === 'status');
  return last?.facts.to === 'en_route' && last.userId === acting.user.id ? last.at : null;
}

/** Applies a phone's move or, where the office has since ruled it out, keeps its time for review. */
export async function moveFromField(
  acting: Acting,
  id: string,
  given: TimedMove,
): Promise<unknown> {
  const move = { ...given, at: deviceTime(acting, given.at) };
  const job = await holdJob(acting, id);
  const alreadyThere =
    job.status === move.status || (job.status === 'in_progress' && move.status === 'en_route');
  if (alreadyThere && job.technicianId === acting.user.id) return;

  const conflict = await overrulingConflict(acting, job, move);
  if (conflict) return keepForOffice(acting, job, conflict.id, move);
  checkOwnJob(acting, job);
  const enRouteAt = move.status === 'in_progress' && (await lostDeparture(acting, job));
  if (!enRouteAt) return applyMove(acting, job, move);
  const arrival = { ...effectOfMove(job, move, move.at), enRouteAt };
  return recordMove(acting, { ...job, status: 'en_route' }, move, arrival);
}
