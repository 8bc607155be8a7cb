import { randomBytes } from 'node:crypto';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { sha256 } from '../services/secrets';
import type { Services } from '../services/services';
import type { Tenant } from './tenant';

export type KeyKind =
  | 'first_company'
  | 'email'
  | 'challenge'
  | 'invitation'
  | 'reset'
  | 'review'
  | 'verify'
  | 'download';

export interface FoundKey {
  companyId: string;
  subjectId: string;
  expired: boolean;
}

/** Stores the hash of a key. False if the key is already taken, in any company. */
export async function claimKey(
  { db }: Tenant,
  kind: KeyKind,
  key: string,
  subjectId: string,
  expiresAt: string | null = null,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('publicKeys')
    .values({ kind, keyHash: sha256(key), subjectId, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

/** Makes an unguessable token that leads back to `subjectId`. */
export async function issueToken(
  tenant: Tenant,
  kind: KeyKind,
  subjectId: string,
  validMin: number,
): Promise<string> {
  const token = randomBytes(18).toString('base64url');
  await claimKey(tenant, kind, token, subjectId, addMinutes(tenant.now, validMin));
  return token;
}

/** The one look-up that crosses companies. */
export async function findKey(
  { database, clock }: Services,
  kind: KeyKind,
  key: string,
): Promise<FoundKey | undefined> {
  const { rows } = await database.tenants.query<FoundKey>(
    `select company_id as "companyId", subject_id as "subjectId", (expires_at <= $3) is true as expired
     from find_public_key($1, $2)`,
    [kind, sha256(key), clock.now()],
  );
  return rows[0];
}

/** Uses a key up. False if another request got there first. */
export async function spendKey({ db }: Tenant, kind: KeyKind, key: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('publicKeys')
    .where('kind', '=', kind)
    .where('keyHash', '=', sha256(key))
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}

export async function revokeKeys({ db }: Tenant, kind: KeyKind, subjectId: string): Promise<void> {
  await db
    .deleteFrom('publicKeys')
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .execute();
}
