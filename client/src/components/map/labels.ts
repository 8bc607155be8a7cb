import type { BaseMap } from '@aplomb/domain/addresses/endpoints';
import type { GeoProjection } from 'd3-geo';
import { type Size, toScreen } from './camera';

export interface Label {
  text: string;
  x: number;
  y: number;
  angle: number;
  fontSize: number;
  town: boolean;
}

const STREET_NAMES_FROM_ZOOM = 14.5;
const MOST_LABELS = 70;
const CREDIT_HEIGHT = 24;

export function pointsOf(line: number[], projection: GeoProjection): [number, number][] {
  return Array.from({ length: line.length / 2 }, (_, index) =>
    toScreen(projection, { lng: line[2 * index] ?? 0, lat: line[2 * index + 1] ?? 0 }),
  );
}

/** Along the street's longest straight stretch. */
function streetLabel(
  { name, lines }: BaseMap['streets'][number],
  projection: GeoProjection,
): Label[] {
  const stretches = lines.flatMap((line) =>
    pointsOf(line, projection).map((to, index, points) => {
      const from = points[index - 1] ?? to;
      return { from, to, length: Math.hypot(to[0] - from[0], to[1] - from[1]) };
    }),
  );
  const [longest] = stretches.sort((a, b) => b.length - a.length);
  if (!longest) return [];
  const { from, to } = longest;
  const angle = (Math.atan((to[1] - from[1]) / (to[0] - from[0])) * 180) / Math.PI || 0;
  return [
    {
      text: name,
      x: (from[0] + to[0]) / 2,
      y: (from[1] + to[1]) / 2,
      angle,
      fontSize: 10,
      town: false,
    },
  ];
}

/** Half the width and height that a label takes up. */
function reach({ text, fontSize, angle }: Label): [number, number] {
  const half = text.length * fontSize * 0.36;
  const radians = (angle * Math.PI) / 180;
  return [half * Math.cos(radians) + 12, half * Math.abs(Math.sin(radians)) + 16];
}

/** Names for the largest towns, then streets, leaving out any that would touch an edge or another. */
export function placeLabels(
  base: BaseMap,
  projection: GeoProjection,
  zoom: number,
  { width, height }: Size,
): Label[] {
  const towns = base.towns.map((town): Label => {
    const [x, y] = toScreen(projection, town);
    return {
      text: town.name.toUpperCase(),
      x,
      y,
      angle: 0,
      fontSize: Math.max(9.5, 2.2 * Math.log10(1 + town.population)),
      town: true,
    };
  });
  const streets =
    zoom < STREET_NAMES_FROM_ZOOM
      ? []
      : base.streets.slice(0, 300).flatMap((street) => streetLabel(street, projection));

  const placed: Label[] = [];
  for (const label of [...towns, ...streets]) {
    if (placed.length === MOST_LABELS) break;
    const [across, down] = reach(label);
    const whole =
      Math.min(label.x, width - label.x) > across &&
      Math.min(label.y, height - CREDIT_HEIGHT - label.y) > down;
    const touches = (other: Label): boolean =>
      Math.abs(other.x - label.x) < across + reach(other)[0] &&
      Math.abs(other.y - label.y) < down + reach(other)[1];
    if (whole && !placed.some(touches)) placed.push(label);
  }
  return placed;
}
