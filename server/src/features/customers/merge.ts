import type { Customer } from '@aplomb/domain/customers/customer';
import { mergedDetails } from '@aplomb/domain/customers/merge';
import { customerProblems } from '@aplomb/domain/customers/problems';
import { sql } from 'kysely';
import { auditAct } from '../../db/audit';
import type { Tenant } from '../../db/tenant';
import { signal } from '../live/signal';
import { holdCustomer } from './queries';

/** Asked of the schema, so that a new table cannot be forgotten. Cascades follow by themselves. */
async function tablesOfCustomers({ db }: Tenant): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = 'customer_id'
      and relname not in ('customer_search', 'audit_values')
      and not exists (
        select from pg_constraint
        where conrelid = attrelid and attnum = any(conkey) and confupdtype = 'c'
      )
    order by relname`.execute(db);
  return rows.map(({ name }) => name);
}

export async function mergeCustomers(
  tenant: Tenant,
  { id, duplicateId }: { id: string; duplicateId: string },
): Promise<Customer> {
  const { db } = tenant;
  await db
    .selectFrom('customers')
    .select('id')
    .where('id', 'in', [id, duplicateId])
    .orderBy('id')
    .forUpdate()
    .execute();
  const details = mergedDetails(
    await holdCustomer(tenant, id),
    await holdCustomer(tenant, duplicateId),
  );
  if (id === duplicateId) throw customerProblems.mergeWithItself();

  const repoint = (table: string, column = 'customer_id'): Promise<unknown> =>
    sql`update ${sql.table(table)} set ${sql.ref(column)} = ${id} where ${sql.ref(column)} = ${duplicateId}`.execute(
      db,
    );

  const merged = await db
    .updateTable('customers')
    .set(details)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const table of await tablesOfCustomers(tenant)) await repoint(table);
  await repoint('announced_bookings', 'told_id');
  await db.deleteFrom('customers').where('id', '=', duplicateId).execute();

  // Erasure finds these copies by the customer's id. They go last, since the removal adds one.
  await repoint('audit_values');
  await sql`
    update stored_replies set body = replace(body::text, ${duplicateId}, ${id})::jsonb
    where has_details and strpos(body::text, ${duplicateId}) > 0`.execute(db);

  await auditAct(tenant, 'merge', 'customer', id);
  await signal(tenant, 'interventions', { everyone: true });
  return merged;
}
