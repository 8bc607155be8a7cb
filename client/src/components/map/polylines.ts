import type { Point } from '@aplomb/domain/addresses/place';
import { decode } from '@googlemaps/polyline-codec';

export function linesOf(polylines: string): Point[][] {
  return polylines
    .split(' ')
    .filter(Boolean)
    .map((line) => decode(line).map(([lat, lng]) => ({ lat, lng })));
}
