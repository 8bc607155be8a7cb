import { pointAt } from '@aplomb/domain/addresses/place';
import { storedPhone } from '@aplomb/domain/customers/phone';
import { customerProblems } from '@aplomb/domain/customers/problems';
import type { NewSite, Site, SiteChanges } from '@aplomb/domain/customers/site';
import type { Tenant } from '../../db/tenant';
import { whereaboutsOf } from '../addresses/whereabouts';
import { holdCustomer, readSite } from './queries';

type Position = Pick<Site, 'lat' | 'lng' | 'precision'>;

async function position(
  tenant: Tenant,
  address: string,
  given: Partial<Position>,
): Promise<Position> {
  const pin = pointAt(given.lat, given.lng);
  if (pin) return { ...pin, precision: given.precision ?? 'manual' };
  const place = await tenant.services.geocoder.locate(address, await whereaboutsOf(tenant));
  return { lat: place?.lat ?? null, lng: place?.lng ?? null, precision: place?.precision ?? null };
}

export async function createSite(tenant: Tenant, site: NewSite): Promise<Site> {
  await holdCustomer(tenant, site.customerId);
  const contactPhone = storedPhone(site.contactPhone, tenant.company.country, 'contactPhone');
  const placed = await position(tenant, site.address, site);
  return tenant.db
    .insertInto('sites')
    .values({ ...site, ...placed, contactPhone })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A site sent back with a new address still bears the old one's position, which must not follow it. */
function pinAfter(before: Site, changes: Partial<SiteChanges>): Partial<Position> {
  const { address = before.address, lat, lng, precision } = changes;
  if (address === before.address) return lat === undefined ? before : changes;
  const leftOver = lat === before.lat && lng === before.lng && precision === before.precision;
  return leftOver && precision !== 'manual' ? {} : changes;
}

export async function updateSite(tenant: Tenant, { id, ...changes }: SiteChanges): Promise<Site> {
  const before = await readSite(tenant, id);
  await holdCustomer(tenant, before.customerId);
  const { address = before.address } = changes;
  const placed = await position(tenant, address, pinAfter(before, changes));
  const contactPhone = storedPhone(changes.contactPhone, tenant.company.country, 'contactPhone');
  return tenant.db
    .updateTable('sites')
    .set({ ...changes, ...placed, contactPhone })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeSite(
  tenant: Tenant,
  { id }: { id: string },
): Promise<Record<string, never>> {
  const { db } = tenant;
  await holdCustomer(tenant, (await readSite(tenant, id)).customerId);
  for (const table of [
    'interventions',
    'equipment',
    'maintenancePlans',
    'defects',
    'checklistAnswers',
  ] as const) {
    const used = await db
      .selectFrom(table)
      .select('id')
      .where('siteId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (used) throw customerProblems.siteInUse();
  }
  await db.deleteFrom('sites').where('id', '=', id).execute();
  return {};
}
