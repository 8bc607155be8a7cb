import type { JobRecord } from '@aplomb/domain/interventions/record';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';

export async function capturesOf(
  { db }: Tenant,
  id: string,
): Promise<Pick<JobRecord, 'photos' | 'reportEntries' | 'signature'>> {
  const photos = db.selectFrom('photos').selectAll().where('interventionId', '=', id);
  const entries = db.selectFrom('reportEntries').selectAll().where('interventionId', '=', id);
  const signatures = db.selectFrom('signatures').selectAll().where('interventionId', '=', id);
  // A late signature from someone who lost the job never takes the place of its technician's.
  const byItsTechnician = sql`author_id = (select technician_id from interventions where id = ${id})`;
  return {
    photos: await photos.orderBy('takenAt').execute(),
    reportEntries: await entries.orderBy('createdAt').execute(),
    signature:
      (await signatures
        .orderBy(byItsTechnician, 'desc')
        .orderBy('signedAt', 'desc')
        .executeTakeFirst()) ?? null,
  };
}
