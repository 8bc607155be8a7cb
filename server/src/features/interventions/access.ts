import { can } from '@aplomb/domain/access/roles';
import { problems } from '@aplomb/domain/api/problem';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { bookedStatuses } from '@aplomb/domain/interventions/status';
import { type RawBuilder, sql } from 'kysely';
import type { Acting } from '../../db/tenant';
import { holdJob } from './queries';

/** The condition on `interventions` under which this person may read a job. */
export function readableBy({ user, company }: Acting): RawBuilder<boolean> {
  if (can(user, 'seeAllJobs')) return sql`true`;
  const own = sql<boolean>`interventions.technician_id = ${user.id}`;
  if (!company.shareSiteHistory) return own;
  return sql`(${own} or interventions.status = 'completed' and interventions.site_id in (
    select site_id from interventions as held
    where held.technician_id = ${user.id} and held.status in (${sql.join(bookedStatuses.map(sql.lit))})
  ))`;
}

export async function mayReadJob(acting: Acting, id: string): Promise<boolean> {
  const job = await acting.db
    .selectFrom('interventions')
    .select('id')
    .where('id', '=', id)
    .where(readableBy(acting))
    .executeTakeFirst();
  return job !== undefined;
}

/** To anyone but its own technician and the office, a job does not exist. */
export function checkOwnJob({ user }: Acting, job: Intervention): void {
  if (job.technicianId !== user.id && !can(user, 'plan')) throw problems.notFound();
}

export async function holdOwnJob(acting: Acting, id: string): Promise<Intervention> {
  const job = await holdJob(acting, id);
  checkOwnJob(acting, job);
  return job;
}
