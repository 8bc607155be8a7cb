import type { NewIntervention } from '@aplomb/domain/interventions/intervention';
import type { Tenant } from '../../db/tenant';

/** Fills in what a new job leaves out. */
export async function withTradeDefaults(
  _tenant: Tenant,
  job: NewIntervention,
): Promise<NewIntervention & { title: string }> {
  return { ...job, title: job.title || job.type };
}
