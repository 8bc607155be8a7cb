import { found, Problem } from '@aplomb/domain/api/problem';
import type { Intervention, NewIntervention } from '@aplomb/domain/interventions/intervention';
import { visitsDue } from '@aplomb/domain/maintenance/plan';
import { atTime, dayOf } from '@aplomb/domain/time/calendar';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import type { Task } from '../../queue/task';
import { linkEquipment } from '../equipment/links';
import { createJob } from '../interventions/create';
import { checkBooking } from '../planning/checkBooking';
import { isOffered, readCatalogue } from '../trades/catalogue';
import type { PlanColumns } from './tables';

/** Plans that are switched on, for a customer and equipment that are still there. */
function runningPlans({ db }: Tenant, heldId?: string): Promise<PlanColumns[]> {
  const query = db
    .selectFrom('maintenancePlans')
    .selectAll()
    .where('active', '=', true)
    .where(sql<boolean>`(select deleted_at is null from customers where id = customer_id)`)
    .where(sql<boolean>`(select archived from equipment where id = equipment_id) is not true`);
  return (heldId ? query.where('id', '=', heldId).forNoKeyUpdate() : query).execute();
}

/** A booking that is refused, say for a technician who has left, waits in “To plan” instead. */
async function bookOrDraft(
  tenant: Tenant,
  draft: NewIntervention & { dueBy: string },
  { technicianId, time }: PlanColumns,
): Promise<Intervention> {
  const plannedStart = time && atTime(draft.dueBy, time, tenant.company.timeZone);
  if (!technicianId || !plannedStart || plannedStart < tenant.now) return createJob(tenant, draft);
  const booking = { technicianId, plannedStart };
  await sql`savepoint booking`.execute(tenant.db);
  try {
    return await checkBooking(tenant, await createJob(tenant, { ...draft, ...booking }), booking);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    await sql`rollback to savepoint booking`.execute(tenant.db);
    return createJob(tenant, draft);
  }
}

/** Turns a plan's visits within the horizon into interventions. Running it again adds nothing. */
export async function makeDueVisits(tenant: Tenant, planId: string): Promise<void> {
  const [plan] = await runningPlans(tenant, planId);
  if (!plan) return;
  const catalogue = await readCatalogue(tenant);
  const jobType = found(catalogue.jobTypes.get(plan.jobType));
  const days = visitsDue(plan, dayOf(tenant.now, tenant.company.timeZone), plan.lastMadeOn);
  if (days.length === 0 || !isOffered(catalogue, jobType)) return;

  for (const dueBy of days) {
    const job = await bookOrDraft(
      tenant,
      { siteId: plan.siteId, type: jobType.trade, jobTypes: [jobType.code], dueBy },
      plan,
    );
    if (plan.equipmentId) await linkEquipment(tenant, job.id, plan.equipmentId);
  }
  await tenant.db
    .updateTable('maintenancePlans')
    .set({ lastMadeOn: days.at(-1) })
    .where('id', '=', planId)
    .execute();
}

export const generateVisits: Task = {
  name: 'generate_maintenance_visits',
  every: '10 */6 * * *',
  run: async ({ transact }) => {
    const due = await transact(async (tenant) => {
      const today = dayOf(tenant.now, tenant.company.timeZone);
      return (await runningPlans(tenant)).filter(
        (plan) => visitsDue(plan, today, plan.lastMadeOn).length > 0,
      );
    });
    // One transaction a plan, so that a long run never holds the job counter against the planners.
    for (const { id } of due) await transact((tenant) => makeDueVisits(tenant, id));
  },
};
