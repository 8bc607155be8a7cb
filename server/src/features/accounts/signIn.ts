import type { SignInStep } from '@aplomb/domain/access/endpoints';
import { accessProblems } from '@aplomb/domain/access/problems';
import { hash, verify } from '@node-rs/argon2';
import { auditAct } from '../../db/audit';
import { findKey } from '../../db/publicKeys';
import { asUser, inCompany } from '../../db/tenant';
import type { Exchange } from '../../http/route';
import { afterPassword } from './secondFactor';

export async function isRightPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // The same work for an unknown address, so that timing does not tell who has an account.
  await hash(password);
  return false;
}

export async function signIn(
  exchange: Exchange,
  { email, password }: { email: string; password: string },
): Promise<SignInStep> {
  const { services } = exchange;
  const key = await findKey(services, 'email', email);
  const scope = key && { companyId: key.companyId, userId: key.subjectId };
  const account =
    scope &&
    (await inCompany(services, scope, ({ db }) =>
      db
        .selectFrom('users')
        .select('passwordHash')
        .where('id', '=', scope.userId)
        .where('active', '=', true)
        .executeTakeFirst(),
    ));

  if ((await isRightPassword(password, account?.passwordHash)) && scope) {
    return asUser(services, scope, (acting) => afterPassword(acting, exchange));
  }
  if (scope)
    await inCompany(services, scope, (tenant) =>
      auditAct(tenant, 'sign_in_failed', 'user', scope.userId),
    );
  throw accessProblems.wrongPassword();
}
