import { distanceKm, type Point } from '@aplomb/domain/addresses/place';

const BREAK_KM = 0.3;
const DETAIL_KM = 0.03;

function joinUp(houses: Point[]): Point[][] {
  const lines: Point[][] = [];
  for (const [index, house] of houses.entries()) {
    const line = lines.at(-1);
    const last = line?.at(-1);
    const gap = last ? distanceKm(last, house) : Infinity;
    if (gap > BREAK_KM) lines.push([house]);
    else if (gap > DETAIL_KM || index === houses.length - 1) line?.push(house);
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
      line.flatMap(({ lng, lat }) => [lng, lat].map((degrees) => Number(degrees.toFixed(5)))),
    );
}
