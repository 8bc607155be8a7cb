import { isOverruled } from '@aplomb/domain/field/conflict';
import type { Acting } from '../../db/tenant';
import { admitWork } from '../captures/admission';
import { deviceTime } from '../interventions/events';
import { moveJob } from '../interventions/move';
import { holdJob } from '../interventions/queries';
import { keepForOffice, type TimedMove } from './overruled';

/** Applies a phone's move or, where the office has since ruled it out, keeps its time for review. */
export async function moveFromField(
  acting: Acting,
  id: string,
  given: TimedMove,
): Promise<unknown> {
  const move = { ...given, at: deviceTime(acting, given.at) };
  const authorId = acting.user.id;
  const job = await holdJob(acting, id);
  const alreadyThere =
    job.status === move.status || (job.status === 'in_progress' && move.status === 'en_route');
  if (alreadyThere && job.technicianId === authorId) return;

  const crossing = await admitWork(acting, job, move.at);
  if (!crossing) return moveJob(acting, { ...move, id });

  const { conflict, unseen } = crossing;
  const overruled =
    conflict.holdsMessages ||
    isOverruled(job, { ...move, authorId, unseen }, acting.company.timeZone);
  return overruled
    ? keepForOffice(acting, job, conflict.id, move)
    : moveJob(acting, { ...move, id });
}
