import { can, type Role } from '../access/roles';
import { Problem } from '../api/problem';
import type { Intervention } from '../interventions/intervention';
import { jobProblems } from '../interventions/problems';
import { both } from '../text/localized';

/** Who makes a write in the field, and when. */
export interface Authorship {
  user: { id: string; role: Role };
  at: string;
}

/** Someone whose job has gone to a colleague may still add to it, but replaces only their own work. */
export function mayReplace(
  job: { technicianId: string | null },
  { user }: Pick<Authorship, 'user'>,
  authorId: string | null | undefined,
): boolean {
  return !authorId || authorId === user.id || job.technicianId === user.id || can(user, 'plan');
}

type HeldJob = Pick<Intervention, 'status' | 'technicianId'>;

/** Late work may add to a completed job, but its technician no longer changes what it holds. */
export function checkStillOpen(job: HeldJob, { user }: Pick<Authorship, 'user'>): void {
  if (job.status === 'completed' && job.technicianId === user.id)
    throw jobProblems.closed(job.status);
}

/** Refusing, rather than ignoring, leaves the late write on its phone with the reason. */
export function checkMayReplace(
  job: HeldJob,
  by: Pick<Authorship, 'user'>,
  authorId: string | null | undefined,
): void {
  if (authorId) checkStillOpen(job, by);
  if (!mayReplace(job, by, authorId))
    throw new Problem(
      409,
      'colleague_entry',
      both(
        'A colleague has this job now, and their entry stands.',
        'Un collègue a repris cette intervention : sa saisie est conservée.',
      ),
    );
}
