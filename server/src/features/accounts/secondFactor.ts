import type { SignInStep } from '@aplomb/domain/access/endpoints';
import { accessProblems } from '@aplomb/domain/access/problems';
import { auditAct } from '../../db/audit';
import { findKey, issueToken, spendKey } from '../../db/publicKeys';
import { type Acting, asUser } from '../../db/tenant';
import type { Exchange } from '../../http/route';
import { readUser } from '../team/queries';
import {
  acceptCode,
  acceptRecoveryCode,
  newAuthenticator,
  newRecoveryCodes,
} from './authenticator';
import { limitTries } from './limits';
import { openSession } from './sessions';

const CHALLENGE_MIN = 15;

/** What follows a right password: a session, a challenge, or the set-up of an authenticator. */
export async function afterPassword(acting: Acting, exchange: Exchange): Promise<SignInStep> {
  const user = await readUser(acting, acting.user.id);
  if (!user.twoFactor && user.role === 'technician') return openSession(acting, exchange);

  const challenge = await issueToken(acting, 'challenge', user.id, CHALLENGE_MIN);
  return user.twoFactor
    ? { challenge }
    : { challenge, otpauthUri: await newAuthenticator(acting, user) };
}

export async function answerChallenge(
  exchange: Exchange,
  { challenge, code }: { challenge: string; code: string },
): Promise<SignInStep> {
  const key = await findKey(exchange.services, 'challenge', challenge);
  if (!key || key.expired) throw accessProblems.challengeExpired();

  const scope = { companyId: key.companyId, userId: key.subjectId };
  const check = async (acting: Acting): Promise<SignInStep | null> => {
    const { twoFactor } = await readUser(acting, scope.userId);
    if (!(await acceptCode(acting, code)) && !(await acceptRecoveryCode(acting, code))) {
      // Returned rather than thrown, so that the failure's audit event is committed.
      await auditAct(acting, 'sign_in_failed', 'user', scope.userId);
      return null;
    }
    if (!(await spendKey(acting, 'challenge', challenge))) throw accessProblems.challengeExpired();
    const recoveryCodes = twoFactor ? undefined : await newRecoveryCodes(acting);
    return { ...(await openSession(acting, exchange)), recoveryCodes };
  };
  return limitTries(exchange, `code ${scope.userId}`, async () => {
    const signedIn = await asUser(exchange.services, scope, check);
    if (!signedIn) throw accessProblems.wrongCode();
    return signedIn;
  });
}
