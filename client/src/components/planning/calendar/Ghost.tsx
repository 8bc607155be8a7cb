import { spanOf } from '@aplomb/domain/planning/plan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { tones } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { boxOf, jobStretch, touches } from './axis';
import { type MovableJob, type Slot, useDrag } from './drag';
import type { Grid } from './grid';

export interface Proposal {
  job: MovableJob;
  slot: Slot;
}

/** The outline of a job where it would land: under a drag, or else as a suggestion proposes. */
export function Ghost({ grid, proposal }: { grid: Grid; proposal: Proposal | null }): ReactNode {
  const { time } = useFormats();
  const held = useDrag((drag) => drag.grip?.job);
  const hovered = useDrag((drag) => drag.slot);
  const [job, slot] = held ? [held, hovered] : [proposal?.job, proposal?.slot];
  const column = grid.columns.findIndex(({ person }) => person.id === slot?.technicianId);
  if (!job || !slot || column === -1) return null;

  const { fill, ink } = job.priority === 'emergency' ? tones.red : tones.orange;
  const across = { left: column * grid.columnWidth + 4, width: grid.columnWidth - 8 };
  const stretch = jobStretch(slot);
  return grid.bands
    .filter((band) => touches(band, stretch))
    .map((band) => (
      <View
        key={band.day}
        testID="ghost"
        style={[
          styles.ghost,
          across,
          boxOf(band, stretch),
          { backgroundColor: fill, borderColor: ink },
        ]}
      >
        <Text variant="small" weight="bold" style={{ color: ink }}>
          {time(slot.plannedStart)} – {time(spanOf(slot).end)}
        </Text>
        <Text variant="small" weight="bold" color="strong" numberOfLines={2}>
          {job.title}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  ghost: {
    position: 'absolute',
    zIndex: 3,
    minHeight: 20,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingTop: 2,
    borderRadius: 14,
    borderWidth: 2,
    borderStyle: 'dashed',
    pointerEvents: 'none',
  },
});
