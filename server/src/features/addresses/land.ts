import type { BaseMap, Bounds } from '@aplomb/domain/addresses/endpoints';
import { found } from '@aplomb/domain/api/problem';
import polyline from '@googlemaps/polyline-codec';
import { geoIdentity, geoPath, type GeoStream } from 'd3-geo';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';
import { readBundled } from './bundledData';

interface Landmass extends Bounds {
  /** Longitudes and latitudes in turn, off the heap: garbage may grow to four times what is on it. */
  rings: Float32Array[];
}

/** Each serves bounds up to a width, and drops the bends that would be under a pixel. In degrees. */
const details = [
  { upTo: 8, scale: '10m', bend: 0 },
  { upTo: 40, scale: '50m', bend: 0.01 },
  { upTo: 100, scale: '50m', bend: 0.04 },
  { upTo: 360, scale: '50m', bend: 0.1 },
];
type Detail = (typeof details)[number];

const atlases = new Map<Detail, Promise<Landmass[]>>();

/** Carries a ring that crosses the date line past 180°, or it would be drawn right across the map. */
function unwrapped(ring: number[][]): { x: number; y: number }[] {
  const crosses = ring.some(([lng = 0]) => lng > 170) && ring.some(([lng = 0]) => lng < -170);
  return ring.map(([lng = 0, lat = 0]) => ({ x: crosses && lng < 0 ? lng + 360 : lng, y: lat }));
}

async function readAtlas({ scale, bend }: Detail): Promise<Landmass[]> {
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
    .flatMap((polygon) => {
      const coordinates = polygon
        .map((ring) => simplify(unwrapped(ring), bend).map(({ x, y }) => [x, y]))
        .filter((ring) => ring.length > 3);
      const [[west, south], [east, north]] = geoPath().bounds({ type: 'Polygon', coordinates });
      const rings = coordinates.map((ring) => new Float32Array(ring.slice(1).flat()));
      return rings.length > 0 ? { rings, west, south, east, north } : [];
    });
}

function trace({ rings }: Landmass, stream: GeoStream): void {
  stream.polygonStart();
  for (const ring of rings) {
    stream.lineStart();
    for (let at = 0; at < ring.length; at += 2) stream.point(ring[at] ?? 0, ring[at + 1] ?? 0);
    stream.lineEnd();
  }
  stream.polygonEnd();
}

export async function landWithin({ west, south, east, north }: Bounds): Promise<BaseMap['land']> {
  const detail = found(details.find(({ upTo }) => east - west <= upTo));
  const atlas = atlases.get(detail) ?? readAtlas(detail);
  atlases.set(detail, atlas);

  const rings: number[][][] = [];
  const ignore = (): void => undefined;
  // Flipped, because the clipper tells inside from outside as on a screen, where y runs down.
  const clipped = geoIdentity()
    .reflectY(true)
    .clipExtent([
      [west, -north],
      [east, -south],
    ])
    .stream({
      lineStart: () => rings.push([]),
      point: (x, y) => rings.at(-1)?.push([-y, x]),
      lineEnd: ignore,
      polygonStart: ignore,
      polygonEnd: ignore,
    });
  for (const land of await atlas) {
    if (land.west < east && land.east > west && land.south < north && land.north > south)
      trace(land, clipped);
  }
  return rings.map((ring) => polyline.encode(ring)).join(' ');
}
