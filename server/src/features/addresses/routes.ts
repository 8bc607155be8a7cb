import { addressEndpoints } from '@aplomb/domain/addresses/endpoints';
import type { Point } from '@aplomb/domain/addresses/place';
import { wholeList } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { route, slowRoute } from '../../http/route';
import type { Whereabouts } from '../../services/geocoder';
import type { Feature } from '../feature';
import { readBaseMap } from './baseMap';
import { whereaboutsOf } from './whereabouts';

async function from(tenant: Tenant, near: Point | undefined): Promise<Whereabouts> {
  return near ? { country: tenant.company.country, near } : whereaboutsOf(tenant);
}

export const addresses: Feature = {
  routes: [
    route(addressEndpoints.search, async (acting, { q, near, limit = 8 }) => {
      const places = await acting.services.geocoder.search(q, await from(acting, near));
      return wholeList(places.slice(0, limit));
    }),
    route(addressEndpoints.locate, async (acting, { q, near }) => ({
      place: await acting.services.geocoder.locate(q, await from(acting, near)),
    })),
    slowRoute(addressEndpoints.baseMap, ({ services }, { bounds }) =>
      readBaseMap(services.database.shared, bounds),
    ),
  ],
};
