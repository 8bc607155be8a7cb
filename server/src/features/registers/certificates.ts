import { sql } from 'kysely';
import type { Acting, Tenant } from '../../db/tenant';
import { attachFile } from '../files/access';
import { discardFiles } from '../files/discard';

export async function takeCertificate(
  acting: Acting,
  { certificateKey }: { certificateKey?: string | null },
): Promise<void> {
  if (certificateKey)
    await attachFile(acting, certificateKey, ['pdf', 'image'], { audience: 'admins' });
}

/** A certificate names its holder, so it goes once no qualification leads to it. */
export function discardLooseCertificates(tenant: Tenant): Promise<void> {
  return discardFiles(
    tenant,
    sql`audience = 'admins' and not exists (select from welder_qualifications where certificate_key = files.id)`,
  );
}
