import type { BaseMap, Bounds } from '@aplomb/domain/addresses/endpoints';
import type pg from 'pg';
import { landWithin } from './land';
import { loadGazetteer } from './towns';

const MOST_TOWNS = 400;
const MOST_STREETS = 8000;
const MAIN_FROM_HOUSES = 110;
/** A street shorter than this share of the bounds would be a speck. */
const SPECK_SHARE = 0.004;
const STREETS_UNDER_DEGREES = 0.8;

async function streetsWithin(
  pool: pg.Pool,
  { west, south, east, north }: Bounds,
): Promise<BaseMap['streets']> {
  if (east - west > STREETS_UNDER_DEGREES) return [];
  const { rows } = await pool.query(
    `select name, size >= ${MAIN_FROM_HOUSES} as main, lines from streets
     where extent && $1::box and width(extent) + height(extent) > width($1) * ${SPECK_SHARE}
     order by size desc limit ${MOST_STREETS}`,
    [[west, south, east, north].join()],
  );
  return rows;
}

export async function readBaseMap(pool: pg.Pool, bounds: Bounds): Promise<BaseMap> {
  const { west, south, east, north } = bounds;
  const [{ towns }, land, streets] = await Promise.all([
    loadGazetteer(),
    landWithin(bounds),
    streetsWithin(pool, bounds),
  ]);
  const inside = towns.filter(
    ({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north,
  );
  return { land, streets, towns: inside.slice(0, MOST_TOWNS) };
}
