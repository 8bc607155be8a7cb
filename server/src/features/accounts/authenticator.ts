import { accessProblems } from '@aplomb/domain/access/problems';
import type { User } from '@aplomb/domain/team/user';
import { sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import type { Acting, Tenant } from '../../db/tenant';
import { sha256 } from '../../services/secrets';
import { readUser } from '../team/queries';
import { endSessions } from './sessions';

const RECOVERY_CODES = 8;

/** Stores a fresh secret and returns its otpauth address. It counts once a code confirms it. */
export async function newAuthenticator({ db, services }: Tenant, user: User): Promise<string> {
  if (user.twoFactor) throw accessProblems.twoFactorOn();
  const secret = new Secret();
  const totpSecret = await services.secrets.seal(secret.base32);
  await db
    .updateTable('users')
    .set({ totpSecret, totpLastStep: 0 })
    .where('id', '=', user.id)
    .where('twoFactor', '=', false)
    .execute();
  return new TOTP({ issuer: 'Aplomb', label: user.email, secret }).toString();
}

export async function acceptCode(
  { db, services, user, now }: Acting,
  code: string,
): Promise<boolean> {
  const { totpSecret, totpLastStep } = await db
    .selectFrom('users')
    .select(['totpSecret', 'totpLastStep'])
    .where('id', '=', user.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (!totpSecret) return false;

  const totp = new TOTP({ secret: await services.secrets.unseal(totpSecret) });
  const timestamp = Date.parse(now);
  const drift = totp.validate({ token: code.replace(/\D/g, ''), timestamp, window: 1 });
  if (drift === null) return false;
  const step = totp.counter({ timestamp }) + drift;
  if (step <= totpLastStep) return false;

  await db
    .updateTable('users')
    .set({ totpLastStep: step, twoFactor: true })
    .where('id', '=', user.id)
    .execute();
  return true;
}

const fingerprint = (code: string): string => sha256(code.toUpperCase().replace(/\W/g, ''));

export async function newRecoveryCodes({ db, user }: Acting): Promise<string[]> {
  const codes = Array.from({ length: RECOVERY_CODES }, () =>
    new Secret({ size: 10 }).base32.replace(/.{4}(?!$)/g, '$&-'),
  );
  await db
    .updateTable('users')
    .set({ recoveryCodes: codes.map(fingerprint) })
    .where('id', '=', user.id)
    .execute();
  return codes;
}

export async function acceptRecoveryCode({ db, user }: Acting, code: string): Promise<boolean> {
  const used = fingerprint(code);
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ recoveryCodes: sql`array_remove(recovery_codes, ${used})` })
    .where('id', '=', user.id)
    .where(sql<boolean>`two_factor and ${used} = any(recovery_codes)`)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

/** Forgets the authenticator and signs its owner out. An office role sets up a new one at sign-in. */
export async function resetAuthenticator(
  tenant: Tenant,
  userId: string,
  keptSessionId?: string,
): Promise<User> {
  await tenant.db
    .updateTable('users')
    .set({ totpSecret: null, recoveryCodes: [], twoFactor: false })
    .where('id', '=', userId)
    .execute();
  await endSessions(tenant, userId, keptSessionId);
  return readUser(tenant, userId);
}
