import type { BaseMap, Bounds } from '@aplomb/domain/addresses/endpoints';
import { geoIdentity, type GeoPermissibleObjects, geoStream } from 'd3-geo';
import type pg from 'pg';
import { feature } from 'topojson-client';
import { readBundled } from './bundledData';
import { loadGazetteer } from './towns';

const MOST_TOWNS = 400;
const MOST_STREETS = 8000;
const STREETS_UNDER_DEGREES = 0.8;
const FINE_COASTS_UNDER_DEGREES = 8;

const atlases = new Map<string, Promise<GeoPermissibleObjects[]>>();

function countriesAt(scale: string): Promise<GeoPermissibleObjects[]> {
  const atlas = atlases.get(scale) ?? readBundled<Parameters<typeof feature>[0]>(`world-atlas/countries-${scale}.json`)
    .then((topology) => (topology.objects.countries ? [feature(topology, topology.objects.countries)] : []));
  atlases.set(scale, atlas);
  return atlas;
}

async function landWithin({ west, south, east, north }: Bounds): Promise<BaseMap['land']> {
  const rings: number[][] = [];
  const ignore = (): void => undefined;
  const rounded = (degrees: number): number => Number(degrees.toFixed(4));
  // Flipped, because the clipper tells inside from outside as on a screen, where y runs down.
  const clipped = geoIdentity().reflectY(true).clipExtent([[west, -north], [east, -south]]).stream({
    lineStart: () => rings.push([]),
    point: (x, y) => rings.at(-1)?.push(rounded(x), rounded(-y)),
    lineEnd: ignore, polygonStart: ignore, polygonEnd: ignore,
  });
  for (const countries of await countriesAt(east - west < FINE_COASTS_UNDER_DEGREES ? '10m' : '50m')) geoStream(countries, clipped);
  return rings;
}

async function streetsWithin(pool: pg.Pool, { west, south, east, north }: Bounds): Promise<BaseMap['streets']> {
  if (east - west > STREETS_UNDER_DEGREES) return [];
  const { rows } = await pool.query(`select name, lines from streets where extent && $1::box order by size desc limit ${MOST_STREETS}`, [[west, south, east, north].join()]);
  return rows;
}

export async function readBaseMap(pool: pg.Pool, bounds: Bounds): Promise<BaseMap> {
  const { west, south, east, north } = bounds;
  const [{ towns }, land, streets] = await Promise.all([loadGazetteer(), landWithin(bounds), streetsWithin(pool, bounds)]);
  const inside = towns.filter(({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north);
  return { land, streets, towns: inside.slice(0, MOST_TOWNS) };
}
