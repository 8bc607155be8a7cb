import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { DAY_HEADING, type DayBand, hoursOf, yOf } from './axis';
import { CREW_HEIGHT, GUTTER } from './grid';

const CLOCK_HEIGHT = 20;

interface TimeScaleProps {
  bands: DayBand[];
  now: string;
  scrollY: SharedValue<number>;
}

/** Hours, day headings and the now line. They follow the grid down, and stay put as it goes across. */
export function TimeScale({ bands, now, scrollY }: TimeScaleProps): ReactNode {
  const { time, weekday } = useFormats();
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
  const moment = Date.parse(now);
  const current = bands.find(({ from, to }) => from <= moment && moment < to);
  const nowY = current ? yOf(current, moment) : -Infinity;
  return (
    <View style={styles.window}>
      <Animated.View style={following}>
        {bands.flatMap((band) =>
          hoursOf(band)
            .filter((hour) => Math.abs(yOf(band, hour) - nowY) > CLOCK_HEIGHT - 4)
            .map((hour) => (
              <Text
                key={hour}
                variant="small"
                align="right"
                style={[styles.hour, { top: yOf(band, hour) - 8 }]}
              >
                {time(new Date(hour).toISOString())}
              </Text>
            )),
        )}
        {bands.length > 1 &&
          bands.map(({ day, top }) => (
            <View key={day} style={[styles.day, { top: top - DAY_HEADING + 6 }]}>
              <Text variant="secondary" weight="bold" color="navy">
                {weekday(day)}
              </Text>
            </View>
          ))}
        {current && (
          <View style={[styles.now, { top: nowY - CLOCK_HEIGHT / 2 }]}>
            <View style={styles.clock}>
              <Text variant="label" color="white">
                {time(now)}
              </Text>
            </View>
            <View style={styles.line} />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    top: CREW_HEIGHT,
    left: 0,
    right: 10,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  hour: { position: 'absolute', width: GUTTER - 8 },
  day: {
    position: 'absolute',
    left: 10,
    right: 0,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: radii.capsule,
    backgroundColor: colors.sky,
  },
  now: { position: 'absolute', left: 5, right: 0, flexDirection: 'row', alignItems: 'center' },
  clock: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.orange,
  },
  line: { flex: 1, height: 1.5, opacity: 0.6, backgroundColor: colors.accent },
});
