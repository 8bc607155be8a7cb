import { deserialize, serialize } from 'node:v8';
import type { BaseMap, Bounds } from '@aplomb/domain/addresses/endpoints';
import { found } from '@aplomb/domain/api/problem';
import { geoIdentity, geoPath, geoStream } from 'd3-geo';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import { readBundled } from './bundledData';

interface Landmass extends Bounds {
  /** A Polygon, kept off the heap: the collector lets garbage grow to four times what is on it. */
  packed: Buffer;
}

const FINE_COASTS_UNDER_DEGREES = 8;
const atlases = new Map<string, Promise<Landmass[]>>();

async function readAtlas(scale: string): Promise<Landmass[]> {
  const topology = await readBundled<Parameters<typeof feature>[0]>(
    `world-atlas/countries-${scale}.json`,
  );
  const countries = feature(topology, found(topology.objects.countries)) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return countries.features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map((coordinates) => {
      const outline: Polygon = { type: 'Polygon', coordinates: coordinates.map(unwrapped) };
      const [[west, south], [east, north]] = geoPath().bounds(outline);
      return { packed: serialize(outline), west, south, east, north };
    });
}

/** Carries a ring that crosses the date line past 180°, or it would be drawn right across the map. */
function unwrapped(ring: number[][]): number[][] {
  const crosses = ring.some(([lng = 0]) => lng > 170) && ring.some(([lng = 0]) => lng < -170);
  return crosses ? ring.map(([lng = 0, lat = 0]) => [lng < 0 ? lng + 360 : lng, lat]) : ring;
}

export async function landWithin({ west, south, east, north }: Bounds): Promise<BaseMap['land']> {
  const scale = east - west < FINE_COASTS_UNDER_DEGREES ? '10m' : '50m';
  const atlas = atlases.get(scale) ?? readAtlas(scale);
  atlases.set(scale, atlas);

  const rings: number[][] = [];
  const ignore = (): void => undefined;
  const rounded = (degrees: number): number => Number(degrees.toFixed(4));
  // Flipped, because the clipper tells inside from outside as on a screen, where y runs down.
  const clipped = geoIdentity()
    .reflectY(true)
    .clipExtent([
      [west, -north],
      [east, -south],
    ])
    .stream({
      lineStart: () => rings.push([]),
      point: (x, y) => rings.at(-1)?.push(rounded(x), rounded(-y)),
      lineEnd: ignore,
      polygonStart: ignore,
      polygonEnd: ignore,
    });
  for (const land of await atlas) {
    if (land.west < east && land.east > west && land.south < north && land.north > south)
      geoStream(deserialize(land.packed), clipped);
  }
  return rings;
}
