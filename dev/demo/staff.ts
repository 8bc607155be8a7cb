import type { Acting, Tenant } from '@aplomb/server/db/tenant';
import { foundCompany } from '@aplomb/server/features/company/found';
import { addMember } from '@aplomb/server/features/team/members';
import { found } from '@aplomb/domain/api/problem';
import { hash } from '@node-rs/argon2';
import { DEMO_PASSWORD, DEMO_TOTP_SECRET, type DemoFirm } from './firms';

/** Founds the firm with its staff already signed up, and returns its admin's transaction. */
export async function seedStaff(empty: Tenant, firm: DemoFirm, adminId: string): Promise<Acting> {
  const tenant = await foundCompany(empty, firm.company);
  const members = [];
  for (const [index, person] of firm.staff.entries()) {
    members.push(
      await addMember(tenant, {
        ...person,
        id: index === 0 ? adminId : undefined,
        phone: `06 39 98 00 1${index}`,
      }),
    );
  }

  const everyone = tenant.db.updateTable('users');
  await everyone.set({ passwordHash: await hash(DEMO_PASSWORD), joinedAt: tenant.now }).execute();
  await everyone
    .set({ totpSecret: await tenant.services.secrets.seal(DEMO_TOTP_SECRET), twoFactor: true })
    .where('role', '<>', 'technician')
    .execute();
  return { ...tenant, user: found(members[0]) };
}
