import { Problem } from '@aplomb/domain/api/problem';
import type { User } from '@aplomb/domain/team/user';
import { both } from '@aplomb/domain/text/localized';
import { sql } from 'kysely';
import { auditAct } from '../../db/audit';
import { anyOf } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';
import { discardLooseCertificates } from '../registers/certificates';
import { readUser } from '../team/queries';

const formerMember = both('Former team member', 'Ancien membre de l’équipe');

/** Returns the ids of the audited rows that went, whose logged values must follow. */
async function deleteOwnRows(tenant: Tenant, { id, name, email, phone }: User): Promise<string[]> {
  const { db } = tenant;
  await db.deleteFrom('locationFixes').where('userId', '=', id).execute();
  await db.deleteFrom('publicKeys').where('subjectId', '=', id).execute();
  await db
    .deleteFrom('storedReplies')
    .where(sql<boolean>`user_id = ${id} or has_details and strpos(body::text, ${id}) > 0`)
    .execute();

  const notices = await db
    .deleteFrom('inboxItems')
    .where(sql<boolean>`user_id = ${id} or strpos(title || body, ${name}) > 0`)
    .returning('id')
    .execute();
  const messages = await db
    .deleteFrom('notifications')
    .where(
      sql<boolean>`id = any(${notices.map((notice) => notice.id)}) or customer_id is null and recipient = any(${[id, email, phone]})`,
    )
    .returning('id')
    .execute();
  const absences = await db
    .deleteFrom('absences')
    .where('userId', '=', id)
    .returning('id')
    .execute();
  const qualifications = await db
    .deleteFrom('welderQualifications')
    .where('userId', '=', id)
    .returning('id')
    .execute();
  await discardLooseCertificates(tenant);
  return [...messages, ...absences, ...qualifications].map((row) => row.id);
}

/** Their jobs stay, under no name. Issued reports keep the name that they were issued with. */
export async function anonymiseUser(tenant: Tenant, { id }: { id: string }): Promise<User> {
  const { db, company } = tenant;
  const user = await readUser(tenant, id);
  if (user.active)
    throw new Problem(
      409,
      'still_active',
      both('Deactivate this person first.', 'Désactivez d’abord cette personne.'),
    );

  const name = formerMember[company.language];
  const goneIds = await deleteOwnRows(tenant, user);
  await db
    .updateTable('users')
    .set({
      name,
      email: '',
      phone: null,
      homeAddress: '',
      homeLat: null,
      homeLng: null,
      passwordHash: null,
      totpSecret: null,
      recoveryCodes: [],
      twoFactor: false,
      unlisted: true,
    })
    .where('id', '=', id)
    .execute();

  const timelines = db.updateTable('interventionEventValues');
  for (const side of ['from', 'to']) {
    const path = ['technicianName', side];
    await timelines
      .set({ changes: sql`jsonb_set(changes, ${path}, ${JSON.stringify(name)})` })
      .where(sql<boolean>`changes #>> ${path} = ${user.name}`)
      .execute();
  }
  await timelines
    .set({ note: null })
    .where('note', '=', anyOf([user.email, user.phone]))
    .execute();
  await db
    .deleteFrom('auditValues')
    .where(
      'eventId',
      'in',
      db
        .selectFrom('auditEvents')
        .select('id')
        .where('entityId', '=', anyOf([id, ...goneIds])),
    )
    .execute();
  await auditAct(tenant, 'erase', 'user', id);
  return readUser(tenant, id);
}
