import { sql } from 'kysely';
import { anyOf } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { whereaboutsOf } from '../addresses/whereabouts';
import { signal } from '../live/signal';

const SITES_AT_ONCE = 200;

/** Places a few sites and queues itself again, so that messages never wait behind a large import. */
export const placeSites: Task = {
  name: 'place_sites',
  async run({ services, transact }) {
    const { sites, from } = await transact(async (tenant) => ({
      from: await whereaboutsOf(tenant),
      sites: await tenant.db
        .selectFrom('sitesToPlace')
        .innerJoin('sites', 'id', 'siteId')
        .select(['id', 'address'])
        .limit(SITES_AT_ONCE)
        .execute(),
    }));
    const placed: object[] = [];
    for (const site of sites) {
      const place = await services.geocoder.locate(site.address, from);
      if (place) placed.push({ ...place, ...site });
    }

    await transact(async (tenant) => {
      // Meanwhile, someone may have placed a pin, changed an address or erased a customer.
      await sql`
        update sites set lat = placed.lat, lng = placed.lng, precision = placed.precision
        from json_populate_recordset(null::sites, ${JSON.stringify(placed)}) as placed
        where sites.id = placed.id and sites.address = placed.address and sites.lat is null
      `.execute(tenant.db);
      await tenant.db
        .deleteFrom('sitesToPlace')
        .where('siteId', '=', anyOf(sites.map(({ id }) => id)))
        .execute();
      if (sites.length === SITES_AT_ONCE) await enqueue(tenant, placeSites, null, { key: 'next' });
      else await signal(tenant, 'sites', { office: true });
    });
  },
};

export async function placeLater(tenant: Tenant, siteIds: string[]): Promise<void> {
  if (siteIds.length === 0) return;
  await sql`insert into sites_to_place (site_id) select unnest(${siteIds}::uuid[])`.execute(
    tenant.db,
  );
  await enqueue(tenant, placeSites, null, { key: 'next' });
}
