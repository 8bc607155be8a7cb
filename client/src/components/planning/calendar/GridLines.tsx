import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { hoursOf, yOf } from './axis';
import type { Grid } from './grid';

/** The grey of off-hours, which working hours cover in white, and the lines over both. */
export function GridLines({ grid: { bands, columns, columnWidth } }: { grid: Grid }): ReactNode {
  return (
    <>
      {bands.map(({ day, top, height }) => (
        <View key={day} style={[styles.across, styles.offHours, { top, height }]} />
      ))}
      {bands.flatMap((band) =>
        hoursOf(band).map((hour) => (
          <View
            key={hour}
            style={[styles.across, styles.line, { top: yOf(band, hour), height: 1 }]}
          />
        )),
      )}
      {columns.map(({ person }, index) => (
        <View key={person.id} style={[styles.down, styles.line, { left: index * columnWidth }]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  across: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  down: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  offHours: { backgroundColor: colors.page },
  line: { zIndex: 1, backgroundColor: colors.divider },
});
