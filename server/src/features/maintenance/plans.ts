import type { Received } from '@aplomb/domain/api/endpoint';
import type { Page, Paging } from '@aplomb/domain/api/paging';
import { found, problems } from '@aplomb/domain/api/problem';
import type { maintenanceEndpoints } from '@aplomb/domain/maintenance/endpoints';
import {
  checkPlan,
  type MaintenancePlan,
  type NewPlan,
  nextDue,
} from '@aplomb/domain/maintenance/plan';
import { dayOf } from '@aplomb/domain/time/calendar';
import { known, tradeProblems } from '@aplomb/domain/trades/problems';
import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { readEquipment } from '../equipment/equipment';
import { customerOfSite } from '../interventions/create';
import { isOffered, readCatalogue } from '../trades/catalogue';
import { makeDueVisits } from './generate';

export async function listPlans(
  tenant: Tenant,
  { id, siteId, ...paging }: Paging & { id?: string; siteId?: string },
): Promise<Page<MaintenancePlan>> {
  let query = tenant.db
    .selectFrom('maintenancePlans')
    .selectAll()
    .select([
      sql<string>`(select name from customers where id = customer_id)`.as('customerName'),
      sql<string>`(select address from sites where id = site_id)`.as('siteAddress'),
      sql<string | null>`(select name from users where id = technician_id)`.as('technicianName'),
      sql<boolean | null>`(select archived from equipment where id = equipment_id)`.as(
        'equipmentGone',
      ),
    ])
    .where(sql<boolean>`(select deleted_at is null from customers where id = customer_id)`);
  if (id) query = query.where('id', '=', id);
  if (siteId) query = query.where('siteId', '=', siteId);

  const page = await readPage(query, paging, ['createdAt', 'id'], 'desc');
  const catalogue = await readCatalogue(tenant);
  const today = dayOf(tenant.now, tenant.company.timeZone);
  const items = page.items.map((plan) => {
    const running =
      plan.active &&
      !plan.equipmentGone &&
      isOffered(catalogue, found(catalogue.jobTypes.get(plan.jobType)));
    return { ...plan, nextDueOn: running ? nextDue(plan, today) : null };
  });
  return { ...page, items };
}

async function checkReferences(
  tenant: Tenant,
  plan: NewPlan,
  formerJobType?: string,
): Promise<void> {
  const catalogue = await readCatalogue(tenant);
  const jobType = known(catalogue.jobTypes, plan.jobType, 'jobType');
  if (jobType.code !== formerJobType && !isOffered(catalogue, jobType))
    throw tradeProblems.outOfUse('jobType');
  if (!plan.equipmentId) return;
  const { siteId } = await readEquipment(tenant, { id: plan.equipmentId });
  if (siteId !== plan.siteId) throw problems.notFound();
}

async function readPlan(tenant: Tenant, id: string): Promise<MaintenancePlan> {
  return found((await listPlans(tenant, { id })).items[0]);
}

export async function createPlan(tenant: Tenant, plan: NewPlan): Promise<MaintenancePlan> {
  const customerId = await customerOfSite(tenant, plan.siteId);
  checkPlan(plan);
  await checkReferences(tenant, plan);
  const { id } = await tenant.db
    .insertInto('maintenancePlans')
    .values({ ...plan, customerId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await makeDueVisits(tenant, id);
  return readPlan(tenant, id);
}

export async function updatePlan(
  tenant: Tenant,
  changes: Received<typeof maintenanceEndpoints.update>,
): Promise<MaintenancePlan> {
  const before = await readPlan(tenant, changes.id);
  const plan = { ...before, ...changes };
  checkPlan(plan);
  await checkReferences(tenant, plan, before.jobType);
  await tenant.db.updateTable('maintenancePlans').set(changes).where('id', '=', plan.id).execute();
  await makeDueVisits(tenant, plan.id);
  return readPlan(tenant, plan.id);
}
