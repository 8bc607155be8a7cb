import { pointAt } from '@aplomb/domain/addresses/place';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import type { Whereabouts } from '../../services/geocoder';

/** Where the firm works: the middle of a sample of its sites and home bases. */
export async function whereaboutsOf({ db, company }: Tenant): Promise<Whereabouts> {
  const { rows } = await sql<{ lat: number | null; lng: number | null }>`
    select percentile_disc(0.5) within group (order by lat) as lat,
      percentile_disc(0.5) within group (order by lng) as lng
    from ((select lat, lng from sites limit 30) union all select home_lat, home_lng from users) as known
  `.execute(db);
  return { country: company.country, near: pointAt(rows[0]?.lat, rows[0]?.lng) };
}
