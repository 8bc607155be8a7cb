import { can, type Permission, type Role } from '../access/roles';
import { problems } from '../api/problem';
import { dayOf, later } from '../time/calendar';
import type { Intervention, Status, StatusMove } from './intervention';
import { jobProblems } from './problems';

/** From each status: where a job may go, and the permission that it takes. */
const moves: Record<Status, Partial<Record<Status, Permission>>> = {
  draft: { scheduled: 'plan', cancelled: 'plan' },
  scheduled: { en_route: 'workOnJobs', postponed: 'workOnJobs', cancelled: 'plan' },
  en_route: { in_progress: 'workOnJobs', postponed: 'workOnJobs', cancelled: 'plan' },
  in_progress: { completed: 'workOnJobs', cancelled: 'plan' },
  completed: { in_progress: 'reopenJobs' },
  postponed: { scheduled: 'plan', cancelled: 'plan' },
  cancelled: {},
};

/** The statuses in which a job takes up its technician's time. */
export const bookedStatuses: readonly Status[] = ['scheduled', 'en_route', 'in_progress'];

export function isUnderWay(status: Status): boolean {
  return status === 'en_route' || status === 'in_progress';
}

/** Booked, and still free to be moved or handed to a colleague. */
export function awaitsArrival(status: Status): boolean {
  return status === 'scheduled' || status === 'en_route';
}

export function waitsToBePlanned(status: Status): boolean {
  return status === 'draft' || status === 'postponed';
}

export function isClosed(status: Status): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function mayMove(person: { role: Role }, from: Status, to: Status): boolean {
  const permission = moves[from][to];
  return permission !== undefined && can(person, permission);
}

type Plan = Pick<Intervention, 'status' | 'technicianId' | 'plannedStart'>;
export type Progress = Pick<
  Intervention,
  | 'status'
  | 'plannedStart'
  | 'postponeReason'
  | 'cancelReason'
  | 'enRouteAt'
  | 'arrivedAt'
  | 'completedAt'
  | 'outcome'
>;

/** Throws the reason why this person may not make this move. */
export function checkMove(person: { role: Role }, job: Plan, move: StatusMove): void {
  if (!moves[job.status][move.status]) throw jobProblems.impossibleMove(job.status, move.status);
  if (!mayMove(person, job.status, move.status)) throw problems.forbidden();
  if (move.status === 'postponed' && !move.postponeReason) throw jobProblems.reasonNeeded();
  const planned = job.technicianId && (move.plannedStart ?? job.plannedStart);
  if (move.status === 'scheduled' && !planned) throw jobProblems.notPlanned();
}

/** The fields that a move made at `at` changes. */
export function effectOfMove(job: Progress, move: StatusMove, at: string): Partial<Progress> {
  const { status } = move;
  switch (status) {
    case 'draft':
    case 'scheduled':
      return { status, plannedStart: move.plannedStart ?? job.plannedStart };
    case 'en_route':
      return { status, enRouteAt: at };
    case 'in_progress':
      return { status, arrivedAt: job.arrivedAt ?? at, completedAt: null, outcome: null };
    case 'completed':
      return { status, completedAt: at, outcome: move.outcome ?? 'resolved' };
    case 'postponed':
      return {
        status: move.plannedStart ? 'scheduled' : status,
        plannedStart: move.plannedStart ?? null,
        postponeReason: move.postponeReason,
        enRouteAt: null,
      };
    case 'cancelled':
      return { status, cancelReason: move.cancelReason || null };
  }
}

/** The status that follows from the office changing who goes, or when. */
export function statusAfterPlanning(
  before: Plan,
  { technicianId, plannedStart }: Omit<Plan, 'status'>,
  now: string,
  zone: string,
): Status {
  if (!technicianId || !plannedStart) {
    if (before.status === 'in_progress') throw jobProblems.notPlanned();
    return before.status === 'postponed' ? 'postponed' : 'draft';
  }
  if (before.status === 'in_progress') return 'in_progress';

  const driving = before.status === 'en_route' && before.technicianId === technicianId;
  const putOff = dayOf(plannedStart, zone) > dayOf(later(before.plannedStart ?? now, now), zone);
  return driving && !putOff ? 'en_route' : 'scheduled';
}

type Assignment = Pick<Intervention, 'technicianId' | 'plannedStart' | 'siteId' | 'priority'>;

/** Whether a technician who knew only the earlier assignment would now go wrong. */
export function mustBeSeenAgain(before: Assignment, after: Assignment): boolean {
  return (
    before.technicianId !== after.technicianId ||
    before.plannedStart !== after.plannedStart ||
    before.siteId !== after.siteId ||
    (before.priority === 'normal' && after.priority === 'emergency')
  );
}
