import { accessProblems } from '@aplomb/domain/access/problems';
import { storedPhone } from '@aplomb/domain/customers/phone';
import type { Invitation, User, UserChanges } from '@aplomb/domain/team/user';
import { claimKey } from '../../db/publicKeys';
import type { Tenant } from '../../db/tenant';
import { signal } from '../live/signal';
import { readUser } from './queries';

export async function addMember(tenant: Tenant, person: Invitation): Promise<User> {
  const { id } = await tenant.db
    .insertInto('users')
    .values({
      ...person,
      name: person.name || person.email,
      phone: storedPhone(person.phone, tenant.company.country),
      worksInField: person.role === 'technician' || person.worksInField,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (!(await claimKey(tenant, 'email', person.email, id))) throw accessProblems.emailTaken();
  await signal(tenant, 'availability', { office: true });
  return readUser(tenant, id);
}

export async function updateMember(tenant: Tenant, { id, ...changes }: UserChanges): Promise<User> {
  const after = { ...(await readUser(tenant, id)), ...changes };
  await tenant.db
    .updateTable('users')
    .set({
      ...changes,
      name: after.name || after.email,
      phone: storedPhone(changes.phone, tenant.company.country),
      worksInField: after.role === 'technician' || after.worksInField,
    })
    .where('id', '=', id)
    .execute();
  await signal(tenant, 'access', { userIds: [id] });
  await signal(tenant, 'availability', { office: true });
  return readUser(tenant, id);
}
