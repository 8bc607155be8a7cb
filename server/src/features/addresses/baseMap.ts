import type { BaseMap, Bounds } from '@aplomb/domain/addresses/endpoints';
import type pg from 'pg';
import { landWithin } from './land';
import { loadGazetteer } from './towns';

const MOST_TOWNS = 400;
const MOST_STREETS = 8000;
const MOST_NAMED = 300;
const MAIN_FROM_HOUSES = 110;
/** A street shorter than this share of the bounds would be a speck. */
const SPECK_SHARE = 0.004;
const STREETS_UNDER_DEGREES = 0.8;

type Streets = Omit<BaseMap, 'land' | 'towns'>;
const noStreets: Streets = { mainStreets: '', sideStreets: '', namedStreets: [] };

const largestFirst = `from streets
  where extent && $1::box and width(extent) + height(extent) > width($1) * ${SPECK_SHARE}
    and lines is not null
  order by size desc`;
const selectNamed = `select name, lines ${largestFirst} limit ${MOST_NAMED}`;
const selectDrawn = `
  select
    coalesce(string_agg(lines, ' ') filter (where main), '') as "mainStreets",
    coalesce(string_agg(lines, ' ') filter (where not main), '') as "sideStreets"
  from (select size >= ${MAIN_FROM_HOUSES} as main, lines ${largestFirst} limit ${MOST_STREETS}) as drawn`;

async function streetsWithin(
  pool: pg.Pool,
  { west, south, east, north }: Bounds,
): Promise<Streets> {
  if (east - west > STREETS_UNDER_DEGREES) return noStreets;
  const box = [west, south, east, north].join();
  const [drawn, named] = await Promise.all([
    pool.query(selectDrawn, [box]),
    pool.query(selectNamed, [box]),
  ]);
  return { ...drawn.rows[0], namedStreets: named.rows };
}

async function townsWithin({ west, south, east, north }: Bounds): Promise<BaseMap['towns']> {
  const { towns, positions } = await loadGazetteer();
  const ranks: number[] = [];
  for (let rank = 0; rank < towns.length && ranks.length < MOST_TOWNS; rank++) {
    const lng = positions[2 * rank] ?? 0;
    const lat = positions[2 * rank + 1] ?? 0;
    if (lng >= west && lng <= east && lat >= south && lat <= north) ranks.push(rank);
  }
  return ranks.flatMap((rank) => towns[rank] ?? []);
}

export async function readBaseMap(pool: pg.Pool, bounds: Bounds): Promise<BaseMap> {
  const [streets, land, towns] = await Promise.all([
    streetsWithin(pool, bounds),
    landWithin(bounds),
    townsWithin(bounds),
  ]);
  return { land, towns, ...streets };
}
