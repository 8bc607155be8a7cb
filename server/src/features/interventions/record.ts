import { found } from '@aplomb/domain/api/problem';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import type { Acting, Tenant } from '../../db/tenant';
import { capturesOf } from '../captures/queries';
import { readCustomer, readSite } from '../customers/queries';
import { tradeWorkOf } from '../trades/jobWork';
import { readableBy } from './access';
import { selectJobs } from './queries';

export async function recordOf(tenant: Tenant, job: Intervention): Promise<JobRecord> {
  return {
    ...job,
    customer: await readCustomer(tenant, job.customerId),
    site: await readSite(tenant, job.siteId),
    ...(await capturesOf(tenant, job.id)),
    ...(await tradeWorkOf(tenant, job)),
  };
}

export async function readRecord(acting: Acting, { id }: { id: string }): Promise<JobRecord> {
  const job = await selectJobs(acting.db)
    .where('id', '=', id)
    .where(readableBy(acting))
    .executeTakeFirst();
  return recordOf(acting, found(job));
}
