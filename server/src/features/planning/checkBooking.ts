import type { Intervention, SavedIntervention } from '@aplomb/domain/interventions/intervention';
import { bookedStatuses } from '@aplomb/domain/interventions/status';
import { judgeBooking, type Verdict } from '@aplomb/domain/planning/booking';
import { spanOf } from '@aplomb/domain/planning/plan';
import type { Tenant } from '../../db/tenant';
import { readSituation } from './queries';

async function judge(tenant: Tenant, job: Intervention): Promise<Verdict> {
  const { technicianId, plannedStart } = job;
  if (!technicianId || !plannedStart || !bookedStatuses.includes(job.status))
    return { refusal: null, warnings: [] };
  const need = { ...job, plannedStart };
  return judgeBooking(technicianId, need, await readSituation(tenant, spanOf(need), technicianId));
}

const bookingFields = ['technicianId', 'plannedStart', 'durationMin'];

/** Judges a job as it was just saved. A refusal rolls it back, if the booking was changed. */
export async function checkBooking(
  tenant: Tenant,
  job: Intervention,
  changed: object,
): Promise<SavedIntervention> {
  const { refusal, warnings } = await judge(tenant, job);
  if (refusal && bookingFields.some((field) => field in changed)) throw refusal;
  return {
    ...job,
    warnings: warnings.map(({ code, text }) => ({ code, detail: text[tenant.language] })),
  };
}
