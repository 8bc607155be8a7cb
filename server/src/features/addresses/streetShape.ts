import { distanceKm, type Point } from '@aplomb/domain/addresses/place';
import polyline from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

const BREAK_KM = 0.3;
/** About 15 metres: less than that is a porch or a forecourt, not a bend. */
const BEND_DEGREES = 0.00017;

function joinUp(houses: Point[]): Point[][] {
  const lines: Point[][] = [];
  for (const house of houses) {
    const line = lines.at(-1);
    const last = line?.at(-1);
    const gap = last ? distanceKm(last, house) : Infinity;
    if (gap > BREAK_KM) lines.push([house]);
    else line?.push(house);
  }
  return lines.filter((line) => line.length > 1);
}

/** A street's outline for the map: its houses joined in number order, along each side. */
export function streetLines(houses: Map<string, Point>): string | null {
  const inOrder = [...houses]
    .map(([number, point]) => ({ ...point, number: parseInt(number) }))
    .sort((a, b) => a.number - b.number);
  const lines = [0, 1]
    .flatMap((side) => joinUp(inOrder.filter(({ number }) => number % 2 === side)))
    .map((line) =>
      simplify(
        line.map(({ lng, lat }) => ({ x: lng, y: lat })),
        BEND_DEGREES,
      ),
    )
    .map((line) => polyline.encode(line.map(({ x, y }) => [y, x])));
  return lines.join(' ') || null;
}
