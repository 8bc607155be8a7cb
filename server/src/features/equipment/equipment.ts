import { found } from '@aplomb/domain/api/problem';
import {
  checkWarranty,
  type Equipment,
  type EquipmentDetails,
} from '@aplomb/domain/equipment/equipment';
import type { Tenant } from '../../db/tenant';
import { holdCustomer, readSite } from '../customers/queries';

export function equipmentAt({ db }: Tenant, siteId: string): Promise<Equipment[]> {
  return db
    .selectFrom('equipment')
    .selectAll()
    .where('siteId', '=', siteId)
    .orderBy('archived')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function readEquipment(
  { db }: Tenant,
  { id }: { id: string },
): Promise<Equipment & { customerId: string }> {
  return found(
    await db.selectFrom('equipment').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

export async function createEquipment(
  tenant: Tenant,
  details: Omit<EquipmentDetails, 'id'> & { id?: string; siteId: string },
): Promise<Equipment> {
  checkWarranty(details);
  const { customerId } = await readSite(tenant, details.siteId);
  await holdCustomer(tenant, customerId);
  return tenant.db
    .insertInto('equipment')
    .values({ ...details, customerId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateEquipment(
  tenant: Tenant,
  changes: Partial<EquipmentDetails> & { id: string },
): Promise<Equipment> {
  const before = await readEquipment(tenant, changes);
  await holdCustomer(tenant, before.customerId);
  checkWarranty({ ...before, ...changes });
  return tenant.db
    .updateTable('equipment')
    .set({ ...changes, editedBy: tenant.user?.id })
    .where('id', '=', changes.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
