import type { Intervention, NewIntervention } from '@aplomb/domain/interventions/intervention';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import { nextNumber } from '../../db/numbering';
import type { Tenant } from '../../db/tenant';
import { holdCustomer, readSite } from '../customers/queries';
import { withTradeDefaults } from '../trades/jobDefaults';
import { bookingOf, recordEvent } from './events';
import { readJob } from './queries';

export async function customerOfSite(
  tenant: Tenant,
  siteId: string,
  claimedCustomerId?: string,
): Promise<string> {
  const site = await readSite(tenant, siteId);
  const customer = await holdCustomer(tenant, claimedCustomerId ?? site.customerId);
  if (customer.id !== site.customerId) throw jobProblems.foreignSite();
  return customer.id;
}

export async function createJob(tenant: Tenant, input: NewIntervention): Promise<Intervention> {
  const customerId = await customerOfSite(tenant, input.siteId, input.customerId);
  const details = await withTradeDefaults(tenant, input);
  const status = input.technicianId && input.plannedStart ? 'scheduled' : 'draft';
  const number = await nextNumber(tenant, 'INT');
  const { id } = await tenant.db
    .insertInto('interventions')
    .values({ ...details, customerId, status, number })
    .returning('id')
    .executeTakeFirstOrThrow();

  const job = await readJob(tenant, id);
  await recordEvent(tenant, job, {
    type: 'created',
    facts: { priority: job.priority, booking: bookingOf(job) },
  });
  return job;
}
