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
