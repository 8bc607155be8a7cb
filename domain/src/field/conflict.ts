import { z } from 'zod';
import { out } from '../api/fields';
import { type Intervention, outcome, status, type Status } from '../interventions/intervention';
import { mayMove } from '../interventions/status';
import { dayOf } from '../time/calendar';

/** Who, when, what, where, and whether at all: the plan, on which the office wins. */
export const planField = z.enum([
  'status',
  'technicianName',
  'plannedStart',
  'customerName',
  'siteAddress',
  'title',
  'type',
  'jobTypes',
  'description',
]);
export type PlanField = z.infer<typeof planField>;

const planValue = z.union([z.string(), z.array(z.string())]).nullable();
const difference = z.object({ field: planField, held: planValue, office: planValue });
export type Difference = z.infer<typeof difference>;

/** A technician worked on a job that the office had changed without their knowing. */
export const conflict = z.object({
  id: out.id,
  interventionId: out.id,
  number: z.string(),
  technicianId: out.id,
  technicianName: z.string(),
  differences: z.array(difference),
  /** How far the technician went, where the office's plan left no room for it. */
  reached: status.nullable(),
  enRouteAt: out.instant.nullable(),
  arrivedAt: out.instant.nullable(),
  completedAt: out.instant.nullable(),
  outcome: outcome.nullable(),
  /** The customer or the site changed, so nothing goes to a customer before the review. */
  holdsMessages: z.boolean(),
  createdAt: out.instant,
  reviewedAt: out.instant.nullable(),
});
export type Conflict = z.infer<typeof conflict>;

export const decision = z.enum(['keep_plan', 'accept_work']);
export type Decision = z.infer<typeof decision>;

export function mayAcceptWork(
  { reached }: Pick<Conflict, 'reached'>,
  job: { status: Status },
): boolean {
  return reached === 'completed' && job.status !== 'completed';
}

interface LateMove {
  status: Status;
  at: string;
  authorId: string;
  /** What the office had changed without the author's knowing. */
  unseen: PlanField[];
}

/** Whether the office's plan leaves no room for a move that was made without knowing it. */
export function isOverruled(job: Intervention, move: LateMove, zone: string): boolean {
  const possible = mayMove({ role: 'technician' }, job.status, move.status);
  if (!possible || job.technicianId !== move.authorId) return true;
  if (!move.unseen.includes('plannedStart') || !job.plannedStart) return false;
  return move.status === 'postponed' || dayOf(job.plannedStart, zone) > dayOf(move.at, zone);
}
