import type { BaseMap } from '@aplomb/domain/addresses/endpoints';
import type { Point } from '@aplomb/domain/addresses/place';
import type { GeoProjection } from 'd3-geo';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts, mapColors } from '@/constants/theme';
import { type Camera, projectionOf, type Size, toScreen } from './camera';
import { placeLabels } from './labels';
import { linesOf } from './polylines';

// Shapes are projected once, at this zoom; panning and zooming then only transform them.
const DRAWN_AT_ZOOM = 12;
const POINTS_PER_KM = 40;
const PEOPLE_PER_KM2 = 9000;
const MAIN_WIDER = 2.1;

function originOf({ land }: BaseMap): Camera {
  const [firstOutline = ''] = land.split(' ', 1);
  return { lat: 0, lng: 0, ...linesOf(firstOutline)[0]?.[0], zoom: DRAWN_AT_ZOOM };
}

/** Land that is only the bounds' four corners has no coast: what lies beyond is land too. */
function isInland({ land }: BaseMap): boolean {
  return !land.includes(' ') && linesOf(land)[0]?.length === 4;
}

function pathOf(lines: Point[][], projection: GeoProjection): string {
  const written = (point: Point): string =>
    toScreen(projection, point)
      .map((value) => value.toFixed(2))
      .join(' ');
  return lines.map((line) => `M${line.map(written).join('L')}`).join('');
}

const drawnWith = (base: BaseMap): GeoProjection =>
  projectionOf(originOf(base), { width: 0, height: 0 });

function Land({ base }: { base: BaseMap }): ReactNode {
  const projection = drawnWith(base);
  return (
    <>
      <Path
        d={pathOf(linesOf(base.land), projection)}
        fill={mapColors.land}
        stroke={mapColors.border}
        strokeWidth={1}
        vectorEffect="non-scaling-stroke"
      />
      {base.towns.map((town, index) => {
        const [x, y] = toScreen(projection, town);
        const radiusKm = Math.sqrt(town.population / PEOPLE_PER_KM2 / Math.PI);
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={radiusKm * POINTS_PER_KM}
            fill={mapColors.town}
            stroke={mapColors.town}
            strokeWidth={5}
            vectorEffect="non-scaling-stroke"
          />
        );
      })}
    </>
  );
}

function Streets({ base, main }: { base: BaseMap; main: boolean }): ReactNode {
  const lines = linesOf(main ? base.mainStreets : base.sideStreets);
  return (
    <Path
      d={pathOf(lines, drawnWith(base))}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Ground({
  base,
  camera,
  size,
}: {
  base: BaseMap;
  camera: Camera;
  size: Size;
}): ReactNode {
  const projection = projectionOf(camera, size);
  const [x, y] = toScreen(projection, originOf(base));
  const scale = 2 ** (camera.zoom - DRAWN_AT_ZOOM);
  const streetWidth = Math.max(0.6, 0.95 * scale ** 0.8) / scale;
  return (
    <Svg aria-hidden {...size}>
      <Rect {...size} fill={isInland(base) ? mapColors.land : mapColors.sea} />
      <G transform={`translate(${x} ${y}) scale(${scale})`}>
        <Land base={base} />
        <G stroke={mapColors.kerb} strokeWidth={MAIN_WIDER * streetWidth + 1.2 / scale}>
          <Streets base={base} main />
        </G>
        {[false, true].map((main) => (
          <G
            key={String(main)}
            stroke={colors.white}
            strokeWidth={(main ? MAIN_WIDER : 1) * streetWidth}
          >
            <Streets base={base} main={main} />
          </G>
        ))}
      </G>
      {placeLabels(base, projection, camera.zoom, size).map((label, index) => (
        <Text
          key={index}
          transform={`translate(${label.x} ${label.y}) rotate(${label.angle})`}
          dy={3}
          textAnchor="middle"
          fontSize={label.fontSize}
          fontFamily={label.town ? fonts.bold : fonts.regular}
          fill={colors.muted}
        >
          {label.text}
        </Text>
      ))}
    </Svg>
  );
}
