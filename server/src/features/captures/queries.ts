import type { JobRecord } from '@aplomb/domain/interventions/record';
import type { Tenant } from '../../db/tenant';

export async function capturesOf(
  { db }: Tenant,
  id: string,
): Promise<Pick<JobRecord, 'photos' | 'reportEntries' | 'signature'>> {
  const photos = db.selectFrom('photos').selectAll().where('interventionId', '=', id);
  const entries = db.selectFrom('reportEntries').selectAll().where('interventionId', '=', id);
  const signatures = db.selectFrom('signatures').selectAll().where('interventionId', '=', id);
  return {
    photos: await photos.orderBy('takenAt').execute(),
    reportEntries: await entries.orderBy('createdAt').execute(),
    signature: (await signatures.orderBy('signedAt', 'desc').executeTakeFirst()) ?? null,
  };
}
