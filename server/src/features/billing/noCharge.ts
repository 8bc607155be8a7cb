import type { Received } from '@aplomb/domain/api/endpoint';
import type { billingEndpoints } from '@aplomb/domain/billing/endpoints';
import { billingProblems } from '@aplomb/domain/billing/problems';
import type { Tenant } from '../../db/tenant';
import { recordEvent } from '../interventions/events';
import { holdJob } from '../interventions/queries';

export async function setNoCharge(
  tenant: Tenant,
  { id, noCharge }: Received<typeof billingEndpoints.setNoCharge>,
): Promise<{ noCharge: boolean }> {
  const job = await holdJob(tenant, id);
  if (job.status !== 'completed') throw billingProblems.notCompleted();
  if (job.invoiced) throw billingProblems.alreadyInvoiced();
  if (job.noCharge !== noCharge) {
    await tenant.db.updateTable('interventions').set({ noCharge }).where('id', '=', id).execute();
    await recordEvent(tenant, job, { type: 'charge_changed', facts: { noCharge } });
  }
  return { noCharge };
}
