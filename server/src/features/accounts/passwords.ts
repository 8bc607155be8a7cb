import { setTimeout as sleep } from 'node:timers/promises';
import type { SignInStep } from '@aplomb/domain/access/endpoints';
import { accessProblems } from '@aplomb/domain/access/problems';
import { both } from '@aplomb/domain/text/localized';
import { hash } from '@node-rs/argon2';
import { auditAct } from '../../db/audit';
import { findKey, issueToken, revokeKeys, spendKey } from '../../db/publicKeys';
import { type Acting, asUser, inCompany, type Tenant } from '../../db/tenant';
import type { Exchange, Visit } from '../../http/route';
import { composeEmail } from '../notifications/emailLayout';
import { queueMessage } from '../notifications/queue';
import { readUser } from '../team/queries';
import { countTry, limitTries } from './limits';
import { afterPassword } from './secondFactor';
import { endSessions } from './sessions';
import { isRightPassword } from './signIn';

const RESET_MIN = 60;
const ANSWER_AFTER_MS = 400;

export async function setPassword(
  acting: Acting,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const { id } = acting.user;
  await acting.db
    .updateTable('users')
    .set({ passwordHash: await hash(password) })
    .where('id', '=', id)
    .execute();
  await revokeKeys(acting, 'reset', id);
  await endSessions(acting, id, keptSessionId);
  await auditAct(acting, 'password_change', 'user', id);
}

/** Runs a change to the account's security once its owner has typed their password again. */
export async function withPassword<Result>(
  visit: Visit,
  password: string,
  change: (acting: Acting) => Promise<Result>,
): Promise<Result> {
  const { email, passwordHash } = await visit.transact(({ db, user }) =>
    db
      .selectFrom('users')
      .select(['email', 'passwordHash'])
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow(),
  );
  await limitTries(visit, `password ${email}`, async () => {
    if (!(await isRightPassword(password, passwordHash))) throw accessProblems.notYourPassword();
  });
  return visit.transact(change);
}

async function emailResetLink(tenant: Tenant, userId: string): Promise<void> {
  const { company, services } = tenant;
  const user = await readUser(tenant, userId);
  if (!user.active || !user.joinedAt) return;

  const token = await issueToken(tenant, 'reset', userId, RESET_MIN);
  const content = composeEmail(user.language ?? company.language, {
    senderName: company.name,
    subject: both('Choose a new Aplomb password', 'Choisissez un nouveau mot de passe Aplomb'),
    paragraphs: [
      both(
        'Someone asked to reset your password. If it was not you, ignore this email.',
        'Quelqu’un a demandé à réinitialiser votre mot de passe. Si ce n’est pas vous, ignorez cet e-mail.',
      ),
    ],
    action: {
      label: both('Choose a password', 'Choisir un mot de passe'),
      url: `${services.settings.PUBLIC_URL}/reset/${token}`,
    },
    footnote: both(
      'This link works once, for an hour.',
      'Ce lien sert une fois, pendant une heure.',
    ),
  });
  await queueMessage(tenant, {
    recipient: user.email,
    userId: user.id,
    template: 'password_reset',
    content,
  });
}

export async function forgotPassword(
  exchange: Exchange,
  { email }: { email: string },
): Promise<Record<string, never>> {
  await countTry(exchange, `reset ${email}`);
  // The same answer after the same wait, whether or not the address has an account.
  const wait = sleep(ANSWER_AFTER_MS);
  const key = await findKey(exchange.services, 'email', email);
  if (key)
    await inCompany(exchange.services, key, (tenant) => emailResetLink(tenant, key.subjectId));
  await wait;
  return {};
}

export async function resetPassword(
  exchange: Exchange,
  { token, password }: { token: string; password: string },
): Promise<SignInStep> {
  const key = await findKey(exchange.services, 'reset', token);
  if (!key || key.expired) throw accessProblems.linkExpired();
  return asUser(
    exchange.services,
    { companyId: key.companyId, userId: key.subjectId },
    async (acting) => {
      if (!(await spendKey(acting, 'reset', token))) throw accessProblems.linkExpired();
      await setPassword(acting, password);
      return afterPassword(acting, exchange);
    },
  );
}
