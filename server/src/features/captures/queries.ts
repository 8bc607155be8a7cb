import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { anyOf } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';

type Captures = Pick<JobRecord, 'photos' | 'reportEntries' | 'signature'>;

/** Reads several jobs' captures at once, and returns the way to pick out each job's. */
export async function capturesOf(
  { db }: Tenant,
  jobs: Intervention[],
): Promise<(job: Intervention) => Captures> {
  const ids = anyOf(jobs.map(({ id }) => id));
  const [photos, entries, signatures] = await Promise.all([
    db
      .selectFrom('photos')
      .selectAll()
      .where('interventionId', '=', ids)
      .orderBy('takenAt')
      .execute(),
    db
      .selectFrom('reportEntries')
      .selectAll()
      .where('interventionId', '=', ids)
      .orderBy('createdAt')
      .execute(),
    db
      .selectFrom('signatures')
      .selectAll()
      .where('interventionId', '=', ids)
      .orderBy('signedAt', 'desc')
      .execute(),
  ]);

  return (job) => {
    const isIts = ({ interventionId }: { interventionId: string }): boolean =>
      interventionId === job.id;
    const signed = signatures.filter(isIts);
    return {
      photos: photos.filter(isIts),
      reportEntries: entries.filter(isIts),
      // A late signature from someone who lost the job never takes the place of its technician's.
      signature: signed.find(({ authorId }) => authorId === job.technicianId) ?? signed[0] ?? null,
    };
  };
}
