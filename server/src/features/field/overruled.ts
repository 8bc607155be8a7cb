import type { FieldMove } from '@aplomb/domain/field/actions';
import { fieldProblems } from '@aplomb/domain/field/problems';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { both } from '@aplomb/domain/text/localized';
import type { Acting } from '../../db/tenant';
import { recordEvent } from '../interventions/events';
import { askOfficeToLook, conflictsHoldingMessages, updateConflict } from './conflicts';
import type { StoredConflict } from './tables';

export type TimedMove = FieldMove & { at: string };

function timesOf({ status, at, outcome = 'resolved' }: TimedMove): Partial<StoredConflict> {
  const times = {
    en_route: { enRouteAt: at },
    in_progress: { arrivedAt: at },
    completed: { completedAt: at, outcome },
    postponed: {},
  };
  return { reached: status, ...times[status] };
}

export async function keepForOffice(
  acting: Acting,
  job: Intervention,
  conflictId: string,
  move: TimedMove,
): Promise<void> {
  const { outcome } = await updateConflict(acting, conflictId, timesOf(move));
  await recordEvent(acting, job, {
    type: 'move_overruled',
    facts: { to: move.status, outcome },
    note: move.postponeReason,
    at: move.at,
  });
  if (move.status !== 'completed') return;
  await askOfficeToLook(
    acting,
    job,
    `conflict:${conflictId}:completed`,
    both(
      `${acting.user.name} finished the work. You can accept it as done.`,
      `${acting.user.name} a terminé le travail. Vous pouvez le valider.`,
    ),
  );
}

/** Completing sends the report, so it waits until the office has said whose report it is. */
export async function completionAwaitsReview(
  acting: Acting,
  job: Intervention,
  completion: Pick<TimedMove, 'at' | 'outcome'>,
): Promise<boolean> {
  const holding = await conflictsHoldingMessages(acting, job.id);
  if (holding.length === 0) return false;
  const own = holding.find(({ technicianId }) => technicianId === acting.user.id);
  if (!own) throw fieldProblems.awaitingReview();
  await keepForOffice(acting, job, own.id, { ...completion, status: 'completed' });
  return true;
}
