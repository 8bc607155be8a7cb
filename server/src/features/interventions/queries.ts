import { found, problems } from '@aplomb/domain/api/problem';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { type AliasedRawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../db/connection';
import type { Tables } from '../../db/tables';
import type { Tenant } from '../../db/tenant';
import type { JobColumns } from './tables';

export type JobQuery<Item = Intervention> = SelectQueryBuilder<Tables, 'interventions', Item>;

// Subqueries rather than joins: they run only for the rows that a page keeps.
export const customerName: AliasedRawBuilder<string, 'customerName'> =
  sql<string>`(select name from customers where id = interventions.customer_id)`.as('customerName');
export const technicianName: AliasedRawBuilder<string | null, 'technicianName'> = sql<
  string | null
>`(select name from users where id = interventions.technician_id)`.as('technicianName');
const siteAddress = sql<string>`(select address from sites where id = interventions.site_id)`.as(
  'siteAddress',
);
export const jobNames = [customerName, siteAddress, technicianName] as const;

export function selectJobs(db: Db): JobQuery {
  return db.selectFrom('interventions').selectAll('interventions').select(jobNames);
}

export async function readJob({ db }: Tenant, id: string): Promise<Intervention> {
  return found(await selectJobs(db).where('id', '=', id).executeTakeFirst());
}

/** The job that a write is about. Writes to one job take turns, and none follows an erasure. */
export async function holdJob({ db }: Tenant, id: string): Promise<Intervention> {
  const erasedAt = sql<
    string | null
  >`(select deleted_at from customers where id = interventions.customer_id for key share)`;
  const row = await selectJobs(db)
    .select(erasedAt.as('erasedAt'))
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (row?.erasedAt) throw problems.erased();
  return found(row);
}

/** Changes the plan or the status, and so the version. */
export function saveJob(
  { db }: Tenant,
  id: string,
  changes: Partial<JobColumns>,
): Promise<Intervention> {
  return db
    .updateTable('interventions')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', id)
    .returningAll()
    .returning(jobNames)
    .executeTakeFirstOrThrow();
}
