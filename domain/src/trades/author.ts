import { can, type Role } from '../access/roles';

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
