import { found } from '@aplomb/domain/api/problem';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { anyOf } from '../../db/expressions';
import type { Acting, Tenant } from '../../db/tenant';
import { capturesOf } from '../captures/queries';
import { tradeWorkOf } from '../trades/jobWork';
import { readableBy } from './access';
import { selectJobs } from './queries';

export async function recordsOf<Job extends Intervention>(
  tenant: Tenant,
  jobs: Job[],
): Promise<(Job & JobRecord)[]> {
  const { db } = tenant;
  const [customers, sites, captures] = await Promise.all([
    db
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', anyOf(jobs.map((job) => job.customerId)))
      .execute(),
    db
      .selectFrom('sites')
      .selectAll()
      .where('id', '=', anyOf(jobs.map((job) => job.siteId)))
      .execute(),
    capturesOf(tenant, jobs),
  ]);
  const tradeWork = await tradeWorkOf(tenant, jobs);
  return jobs.map((job) => ({
    customer: found(customers.find(({ id }) => id === job.customerId)),
    site: found(sites.find(({ id }) => id === job.siteId)),
    // Not first: V8 is ten times slower at adding fields to an object that a spread began.
    ...job,
    ...captures(job),
    ...tradeWork(job),
  }));
}

export async function recordOf(tenant: Tenant, job: Intervention): Promise<JobRecord> {
  return found((await recordsOf(tenant, [job]))[0]);
}

export async function readRecord(acting: Acting, { id }: { id: string }): Promise<JobRecord> {
  const job = await selectJobs(acting.db)
    .where('id', '=', id)
    .where(readableBy(acting))
    .executeTakeFirst();
  return recordOf(acting, found(job));
}
