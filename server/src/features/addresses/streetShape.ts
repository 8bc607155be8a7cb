import { distanceKm, type Point } from '@aplomb/domain/addresses/place';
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
export function streetLines(houses: Map<string, Point>): number[][] {
  const inOrder = [...houses]
    .map(([number, point]) => ({ ...point, number: parseInt(number) }))
    .sort((a, b) => a.number - b.number);
  return [0, 1]
    .flatMap((side) => joinUp(inOrder.filter(({ number }) => number % 2 === side)))
    .map((line) =>
      simplify(
        line.map(({ lng, lat }) => ({ x: lng, y: lat })),
        BEND_DEGREES,
      ),
    )
    .map((line) => line.flatMap(({ x, y }) => [x, y].map((degrees) => Number(degrees.toFixed(5)))));
}
