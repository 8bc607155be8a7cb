import { accessProblems } from '@aplomb/domain/access/problems';
import { found } from '@aplomb/domain/api/problem';
import { storedPhone } from '@aplomb/domain/customers/phone';
import type { Invitation, User, UserChanges } from '@aplomb/domain/team/user';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { bookedStatuses } from '@aplomb/domain/interventions/status';
import { anyOf } from '../../db/expressions';
import { claimKey } from '../../db/publicKeys';
import type { Tenant } from '../../db/tenant';
import { endSessions } from '../accounts/sessions';
import { updateJob } from '../interventions/update';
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

async function checkAnAdminRemains({ db }: Tenant, leavingId: string): Promise<void> {
  // Locked, so that two admins cannot remove each other at the same moment.
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('joinedAt', 'is not', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (admins.every(({ id }) => id === leavingId)) throw accessProblems.lastAdmin();
}

export function bookedJobsOf(
  { db }: Tenant,
  userId: string,
): Promise<Pick<Intervention, 'id' | 'title' | 'status'>[]> {
  return db
    .selectFrom('interventions')
    .select(['id', 'title', 'status'])
    .where('technicianId', '=', userId)
    .where('status', '=', anyOf(bookedStatuses))
    .execute();
}

export async function updateMember(tenant: Tenant, { id, ...changes }: UserChanges): Promise<User> {
  const before = await readUser(tenant, id);
  const { name, email, role, active, ...after } = { ...before, ...changes };
  const worksInField = role === 'technician' || after.worksInField;
  if (before.role === 'admin' && (role !== 'admin' || !active))
    await checkAnAdminRemains(tenant, id);

  const phone = storedPhone(changes.phone, tenant.company.country);
  found(
    await tenant.db
      .updateTable('users')
      .set({ ...changes, name: name || email, phone, worksInField })
      .where('id', '=', id)
      .where('unlisted', '=', false)
      .returning('id')
      .executeTakeFirst(),
  );

  if (!active || !worksInField) {
    const coming = (await bookedJobsOf(tenant, id)).filter(({ status }) => status === 'scheduled');
    for (const job of coming) await updateJob(tenant, { id: job.id, technicianId: null });
  }
  // A session opened with a password alone must not carry over into an office role.
  const lacksSecondFactor = role !== 'technician' && !before.twoFactor;
  if (!active || (role !== before.role && lacksSecondFactor)) await endSessions(tenant, id);
  await signal(tenant, 'access', { userIds: [id] });
  await signal(tenant, 'availability', { office: true });
  return readUser(tenant, id);
}
