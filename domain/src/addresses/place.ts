import { z } from 'zod';

export interface Point {
  lat: number;
  lng: number;
}

/** How exact a position is, from best to worst. */
export const precision = z.enum(['manual', 'housenumber', 'street', 'postcode', 'town']);

export const place = z.object({ label: z.string(), lat: z.number(), lng: z.number(), precision });
export type Place = z.infer<typeof place>;

const EARTH_RADIUS_KM = 6371.0088;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The haversine distance. */
export function distanceKm(a: Point, b: Point): number {
  const north = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const east = Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  const chord = north + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function pointAt(
  lat: number | null | undefined,
  lng: number | null | undefined,
): Point | null {
  return lat == null || lng == null ? null : { lat, lng };
}
