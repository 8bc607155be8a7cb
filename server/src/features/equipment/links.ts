import type { Tenant } from '../../db/tenant';
import type { EventListener } from '../interventions/events';

export async function linkEquipment(
  { db }: Tenant,
  interventionId: string,
  equipmentId: string,
): Promise<void> {
  await db
    .insertInto('jobEquipment')
    .values({ interventionId, equipmentId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function copyEquipmentLinks(
  tenant: Tenant,
  fromJobId: string,
  toJobId: string,
): Promise<void> {
  const links = await tenant.db
    .selectFrom('jobEquipment')
    .select('equipmentId')
    .where('interventionId', '=', fromJobId)
    .execute();
  for (const { equipmentId } of links) await linkEquipment(tenant, toJobId, equipmentId);
}

export const unlinkOnSiteChange: EventListener = async ({ db }, job, event) => {
  if (event.type === 'changed' && event.facts.fields.includes('siteId'))
    await db.deleteFrom('jobEquipment').where('interventionId', '=', job.id).execute();
};
