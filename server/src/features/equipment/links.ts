import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { type RawBuilder, sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import type { EventListener } from '../interventions/events';

const standsAt = (siteId: string): RawBuilder<boolean> =>
  sql`equipment_id in (select id from equipment where site_id = ${siteId})`;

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
  from: Intervention,
  to: Intervention,
): Promise<void> {
  const links = await tenant.db
    .selectFrom('jobEquipment')
    .select('equipmentId')
    .where('interventionId', '=', from.id)
    .where(standsAt(to.siteId))
    .execute();
  for (const { equipmentId } of links) await linkEquipment(tenant, to.id, equipmentId);
}

export const unlinkOnSiteChange: EventListener = async ({ db }, job, event) => {
  if (event.type !== 'changed' || !event.facts.formerSiteId) return;
  await db
    .deleteFrom('jobEquipment')
    .where('interventionId', '=', job.id)
    .where((eb) => eb.not(standsAt(job.siteId)))
    .execute();
};
