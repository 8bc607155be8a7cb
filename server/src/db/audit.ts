import { sql } from 'kysely';
import type { Tenant } from './tenant';

export type Act =
  'sign_in' | 'sign_in_failed' | 'sign_out' | 'password_change' | 'erase' | 'merge' | 'export';

/** Audits an act that changes no row. Creates, updates and deletes are audited by triggers. */
export async function auditAct(
  { db }: Tenant,
  action: Act,
  entity: string,
  entityId: string | null = null,
): Promise<void> {
  await db.insertInto('auditEvents').values({ action, entity, entityId }).execute();
}

/** For an erasure: the rest of the transaction is audited, but not the values that it removes. */
export async function auditWithoutValues({ db }: Tenant): Promise<void> {
  await sql`set local app.erasing = on`.execute(db);
}
