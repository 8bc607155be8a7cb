import type { JobRecord } from '../interventions/record';
import { type Authorship, mayReplace } from '../trades/author';
import type { Labour, Material, MaterialLine } from './material';

type Job = Pick<JobRecord, 'technicianId' | 'materials'>;

export function withMaterial(
  job: Job,
  { id, code = null, names, quantity, unit }: MaterialLine,
  by: Authorship,
): Material[] {
  const line = { id, code, names, quantity, unit };
  const known = job.materials.find((other) => other.id === id);
  if (!known) return [...job.materials, { ...line, authorId: by.user.id, createdAt: by.at }];
  if (!mayReplace(job, by, known.authorId)) return job.materials;
  return job.materials.map((other) =>
    other === known ? { ...known, ...line, authorId: by.user.id } : other,
  );
}

export function withoutMaterial(job: Job, id: string, by: Authorship): Material[] {
  return job.materials.filter((line) => line.id !== id || !mayReplace(job, by, line.authorId));
}

/** Null minutes go back to the time on site. */
export function withLabour(
  job: Pick<JobRecord, 'technicianId' | 'labour'>,
  minutes: number | null,
  by: Authorship,
): Labour | null {
  if (!mayReplace(job, by, job.labour?.authorId)) return job.labour;
  return minutes === null ? null : { minutes, authorId: by.user.id };
}
