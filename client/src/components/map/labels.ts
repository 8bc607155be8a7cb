import type { BaseMap } from '@aplomb/domain/addresses/endpoints';
import { geoIdentity, geoPath, type GeoProjection } from 'd3-geo';
import { type Size, toScreen } from './camera';
import { linesOf } from './polylines';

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

interface Stretch {
  from: [number, number];
  to: [number, number];
  length: number;
}

/** The straight parts of a street, cut to the view. */
function stretchesOf(lines: string, projection: GeoProjection, { width, height }: Size): Stretch[] {
  const stretches: Stretch[] = [];
  let from: Stretch['from'] = [0, 0];
  const ignore = (): void => undefined;
  const view = geoIdentity().clipExtent([
    [0, 0],
    [width, height],
  ]);
  geoPath(view, {
    moveTo: (x, y) => (from = [x, y]),
    lineTo: (x, y) => {
      stretches.push({ from, to: [x, y], length: Math.hypot(x - from[0], y - from[1]) });
      from = [x, y];
    },
    beginPath: ignore,
    closePath: ignore,
    arc: ignore,
  })({
    type: 'MultiLineString',
    coordinates: linesOf(lines).map((line) => line.map((point) => toScreen(projection, point))),
  });
  return stretches;
}

/** Along the street's longest straight stretch. */
function streetLabel(name: string, stretches: Stretch[]): Label[] {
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
      : base.namedStreets.flatMap(({ name, lines }) =>
          streetLabel(name, stretchesOf(lines, projection, { width, height })),
        );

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
