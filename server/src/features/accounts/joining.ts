import { randomUUID } from 'node:crypto';
import type { accessEndpoints, SignInStep } from '@aplomb/domain/access/endpoints';
import { accessProblems } from '@aplomb/domain/access/problems';
import type { Answer, Received } from '@aplomb/domain/api/endpoint';
import { hash } from '@node-rs/argon2';
import { claimKey, findKey, spendKey } from '../../db/publicKeys';
import { asUser, inCompany, type Tenant } from '../../db/tenant';
import type { Exchange } from '../../http/route';
import { foundCompany } from '../company/found';
import { addMember } from '../team/members';
import { readUser } from '../team/queries';
import { afterPassword } from './secondFactor';

async function join(
  { db, now }: Tenant,
  id: string,
  name: string,
  passwordHash: string,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ name, passwordHash, joinedAt: now, invitationExpiresAt: null })
    .where('id', '=', id)
    .execute();
}

export async function signUp(
  exchange: Exchange,
  { name, email, password, company }: Received<typeof accessEndpoints.signUp>,
): Promise<SignInStep> {
  const { services } = exchange;
  const passwordHash = await hash(password);
  const scope = { companyId: randomUUID(), userId: randomUUID() };
  return inCompany(services, scope, async (empty) => {
    const tenant = await foundCompany(empty, company);
    const isFirst = await claimKey(tenant, 'first_company', '', scope.companyId);
    if (!isFirst && !services.settings.OPEN_SIGNUP) throw accessProblems.signUpClosed();

    const user = await addMember(tenant, { id: scope.userId, name, email, role: 'admin' });
    await join(tenant, user.id, name, passwordHash);
    return afterPassword({ ...tenant, user }, exchange);
  });
}

export async function acceptInvite(
  exchange: Exchange,
  { token, name, password }: Received<typeof accessEndpoints.acceptInvite>,
): Promise<SignInStep> {
  const key = await findKey(exchange.services, 'invitation', token);
  if (!key || key.expired) throw accessProblems.linkExpired();

  const passwordHash = await hash(password);
  return asUser(
    exchange.services,
    { companyId: key.companyId, userId: key.subjectId },
    async (acting) => {
      if (!(await spendKey(acting, 'invitation', token))) throw accessProblems.linkExpired();
      await join(acting, key.subjectId, name, passwordHash);
      return afterPassword(acting, exchange);
    },
  );
}

export async function readInvitation(
  { services }: Exchange,
  { token }: { token: string },
): Promise<Answer<typeof accessEndpoints.readInvitation>> {
  const key = await findKey(services, 'invitation', token);
  if (!key || key.expired) throw accessProblems.linkExpired();
  return inCompany(services, key, async (tenant) => ({
    ...(await readUser(tenant, key.subjectId)),
    companyName: tenant.company.name,
  }));
}

export async function signUpState({ services }: Exchange): Promise<{ open: boolean }> {
  return { open: services.settings.OPEN_SIGNUP || !(await findKey(services, 'first_company', '')) };
}
