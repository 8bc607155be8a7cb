import { Problem } from '@aplomb/domain/api/problem';
import type { User } from '@aplomb/domain/team/user';
import { both } from '@aplomb/domain/text/localized';
import { sql } from 'kysely';
import { auditAct, auditWithoutValues } from '../../db/audit';
import { anyOf, together } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { discardLooseCertificates } from '../registers/certificates';
import { readUser } from '../team/queries';

const formerMember = both('Former team member', 'Ancien membre de l’équipe');

function deleteAuditValues({ db }: Tenant, entityIds: string[]): Promise<unknown> {
  const events = db.selectFrom('auditEvents').select('id').where('entityId', '=', anyOf(entityIds));
  return db.deleteFrom('auditValues').where('eventId', 'in', events).execute();
}

/** Years of work leave thousands of messages and positions, so the queue removes them. */
export const deleteTraces: Task<{ id: string }> = {
  name: 'delete_traces_of_user',
  run: ({ transact }, { id }) =>
    transact(async (tenant) => {
      const { db } = tenant;
      await auditWithoutValues(tenant);
      const messages = await db
        .deleteFrom('notifications')
        .where((eb) => eb.or({ userId: id, namedUserId: id }))
        .returning('id')
        .execute();
      const messageIds = messages.map((message) => message.id);
      await together(
        db.deleteFrom('inboxItems').where('id', '=', anyOf(messageIds)),
        db.deleteFrom('locationFixes').where('userId', '=', id),
        db
          .deleteFrom('storedReplies')
          .where(sql<boolean>`user_id = ${id} or has_details and strpos(body::text, ${id}) > 0`),
      ).execute(db);
      await deleteAuditValues(tenant, messageIds);
    }),
};

/** Returns the ids of the audited rows that went, whose logged values must follow. */
async function deleteOwnRows(tenant: Tenant, id: string): Promise<string[]> {
  const { db } = tenant;
  await db.deleteFrom('publicKeys').where('subjectId', '=', id).execute();
  const gone = [];
  for (const table of ['absences', 'welderQualifications'] as const)
    gone.push(...(await db.deleteFrom(table).where('userId', '=', id).returning('id').execute()));
  await discardLooseCertificates(tenant);
  return gone.map((row) => row.id);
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

  await auditWithoutValues(tenant);
  const goneIds = await deleteOwnRows(tenant, id);
  await db
    .updateTable('users')
    .set({
      name: formerMember[company.language],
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

  await deleteAuditValues(tenant, [id, ...goneIds]);
  await enqueue(tenant, deleteTraces, { id });
  await auditAct(tenant, 'erase', 'user', id);
  return readUser(tenant, id);
}
