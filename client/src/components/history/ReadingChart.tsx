import { describeLimits } from '@aplomb/domain/checklists/names';
import type { ReadingSeries } from '@aplomb/domain/history/visit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, fonts, radii, tones } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

const HEIGHT = 104;
const INSET = 22;
const ROOM_FOR_VALUE = 36;

/** Maps `values` onto `start` to `end`. A single value sits in the middle. */
function scale(values: number[], start: number, end: number): (value: number) => number {
  const low = Math.min(...values);
  const spread = Math.max(...values) - low;
  return (value) => start + (end - start) * (spread ? (value - low) / spread : 0.5);
}

function Plot({
  series: { points, limits },
  width,
}: {
  series: ReadingSeries;
  width: number;
}): ReactNode {
  const { number } = useFormats();
  const bounds = [limits?.min, limits?.max].filter((bound) => bound != null);
  const x = scale(
    points.map(({ at }) => Date.parse(at)),
    INSET,
    width - INSET,
  );
  const y = scale([...bounds, ...points.map(({ value }) => value)], HEIGHT - INSET / 2, INSET);
  const top = limits?.max == null ? 0 : y(limits.max);
  const bottom = limits?.min == null ? HEIGHT : y(limits.min);
  const dots = points.map((point) => ({
    ...point,
    cx: x(Date.parse(point.at)),
    cy: y(point.value),
  }));
  const labelled = dots.filter(
    ({ cx }, index) => (dots[index + 1]?.cx ?? Infinity) - cx >= ROOM_FOR_VALUE,
  );
  return (
    <Svg width={width} height={HEIGHT}>
      {bounds.length > 0 && (
        <Rect y={top} width={width} height={bottom - top} fill={tones.green.fill} />
      )}
      <Polyline
        points={dots.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={colors.navy}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {dots.map(({ cx, cy, withinLimits }, index) => (
        <Circle
          key={index}
          cx={cx}
          cy={cy}
          r={withinLimits ? 4 : 6}
          fill={withinLimits ? colors.navy : colors.danger}
        />
      ))}
      {labelled.map(({ cx, cy, value }) => (
        <SvgText
          key={cx}
          x={cx}
          y={cy - 9}
          textAnchor="middle"
          fontSize={11}
          fontFamily={fonts.semibold}
          fill={colors.body}
        >
          {number(value)}
        </SvgText>
      ))}
    </Svg>
  );
}

/** One measure over time, on a green band where it is within its limits. */
export function ReadingChart({ series }: { series: ReadingSeries }): ReactNode {
  const { t } = useTranslation('history');
  const { say, date, number, language } = useFormats();
  const [width, setWidth] = useState(0);
  const { labels, unit, points } = series;
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;
  const range = describeLimits({ ...series, kind: 'reading' }, language);
  const spoken = points.map(({ at, value }) => `${date(at)}: ${number(value)} ${unit}`).join(', ');
  return (
    <Column gap={6}>
      <Row align="flex-start">
        <Column grow gap={0}>
          <Text variant="strong">{say(labels)}</Text>
          {range !== '' && <Text variant="small">{t('expected', { range })}</Text>}
        </Column>
        <Text variant="heading" color={last.withinLimits ? 'strong' : 'danger'}>
          {number(last.value)} {unit}
        </Text>
      </Row>
      <Column
        role="img"
        aria-label={spoken}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && <Plot series={series} width={width} />}
      </Column>
      <Row justify={first === last ? 'center' : 'space-between'}>
        <Text variant="small">{date(first.at)}</Text>
        {first !== last && <Text variant="small">{date(last.at)}</Text>}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
});
