import type { Page, Paging } from '@aplomb/domain/api/paging';
import { found } from '@aplomb/domain/api/problem';
import type { User } from '@aplomb/domain/team/user';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';

// Named one by one, so that the password and authenticator columns never leave this table.
const userColumns = [
  'id',
  'id as authSubject',
  'companyId',
  'name',
  'email',
  'phone',
  'role',
  'skills',
  'homeAddress',
  'homeLat',
  'homeLng',
  'worksInField',
  'workingHours',
  'language',
  'active',
  'joinedAt',
  'invitationExpiresAt',
  'twoFactor',
] as const;

export async function readUser({ db }: Tenant, id: string): Promise<User> {
  return found(
    await db.selectFrom('users').select(userColumns).where('id', '=', id).executeTakeFirst(),
  );
}

export function listUsers({ db }: Tenant, paging: Paging): Promise<Page<User>> {
  const team = db.selectFrom('users').select(userColumns).where('unlisted', '=', false);
  return readPage(team, paging, ['name', 'id']);
}
