import type { SignInStep } from '@aplomb/domain/access/endpoints';
import { accessProblems } from '@aplomb/domain/access/problems';
import { Secret, TOTP } from 'otpauth';
import { auditAct } from '../../db/audit';
import { findKey, issueToken, spendKey } from '../../db/publicKeys';
import { type Acting, asUser } from '../../db/tenant';
import type { Exchange } from '../../http/route';
import { readUser } from '../team/queries';
import { openSession } from './sessions';

const CHALLENGE_MIN = 15;

/** What follows a right password: a session, a challenge, or the set-up of an authenticator. */
export async function afterPassword(acting: Acting, exchange: Exchange): Promise<SignInStep> {
  const user = await readUser(acting, acting.user.id);
  if (!user.twoFactor && user.role === 'technician') return openSession(acting, exchange);

  const challenge = await issueToken(acting, 'challenge', user.id, CHALLENGE_MIN);
  if (user.twoFactor) return { challenge };

  const secret = new Secret();
  const totpSecret = await acting.services.secrets.seal(secret.base32);
  await acting.db
    .updateTable('users')
    .set({ totpSecret, totpLastStep: 0 })
    .where('id', '=', user.id)
    .execute();
  return {
    challenge,
    otpauthUri: new TOTP({ issuer: 'Aplomb', label: user.email, secret }).toString(),
  };
}

async function acceptCode({ db, services, user, now }: Acting, code: string): Promise<boolean> {
  const { totpSecret, totpLastStep } = await db
    .selectFrom('users')
    .select(['totpSecret', 'totpLastStep'])
    .where('id', '=', user.id)
    .forUpdate()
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

export async function answerChallenge(
  exchange: Exchange,
  { challenge, code }: { challenge: string; code: string },
): Promise<SignInStep> {
  const key = await findKey(exchange.services, 'challenge', challenge);
  if (!key || key.expired) throw accessProblems.challengeExpired();

  const scope = { companyId: key.companyId, userId: key.subjectId };
  const signedIn = await asUser(exchange.services, scope, async (acting) => {
    // Returned rather than thrown, so that the failure's audit event is committed.
    if (!(await acceptCode(acting, code)))
      return auditAct(acting, 'sign_in_failed', 'user', scope.userId);
    if (!(await spendKey(acting, 'challenge', challenge))) throw accessProblems.challengeExpired();
    return openSession(acting, exchange);
  });
  if (!signedIn) throw accessProblems.wrongCode();
  return signedIn;
}
