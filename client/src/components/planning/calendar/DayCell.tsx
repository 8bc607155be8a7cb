import type { Situation } from '@aplomb/domain/planning/plan';
import { shiftsOn } from '@aplomb/domain/planning/workingHours';
import { spanBlocked } from '@aplomb/domain/presence/breaks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { boxOf, type DayBand, stretchOf, touches } from './axis';
import { Block, type BlockActions } from './Block';
import { blocksOf, type CrewColumn } from './grid';

export interface CellContext {
  situation: Situation;
  actions: BlockActions;
  selectedId: string | undefined;
  /** Jobs of other trades fade, but stay: they still take up the technician's time. */
  trade: string | undefined;
}

interface DayCellProps extends CellContext {
  column: CrewColumn;
  band: DayBand;
  left: number;
  width: number;
}

/** One person's day: their working hours in white, then time off, then their jobs. */
export function DayCell({
  column: { person, jobs },
  band,
  left,
  width,
  situation,
  actions,
  selectedId,
  trade,
}: DayCellProps): ReactNode {
  const { t } = useTranslation('planning');
  const formats = useFormats();
  const { absences, breaks, now, zone } = situation;

  const timeOff = [
    ...absences
      .filter(({ userId }) => userId === person.id)
      .map((absence) => ({ ...stretchOf(absence), id: absence.id, label: t(absence.kind) })),
    ...breaks
      .filter(({ userId }) => userId === person.id)
      .map((pause) => ({
        ...stretchOf(spanBlocked(pause, now, zone)),
        id: pause.id,
        label: t(pause.end ? 'break' : 'onBreak'),
      })),
  ].filter((stretch) => touches(stretch, band));

  return (
    <>
      {shiftsOn(person.workingHours, band.day, zone).map((shift) => (
        <View
          key={shift.start}
          style={[styles.shift, { left, width }, boxOf(band, stretchOf(shift))]}
        />
      ))}
      <View style={[styles.content, { left, width, height: band.top + band.height }]}>
        {timeOff.map((stretch) => (
          <View key={stretch.id} style={[styles.off, boxOf(band, stretch)]}>
            <Text variant="small" weight="bold" color="body">
              {stretch.label}
            </Text>
          </View>
        ))}
        {blocksOf(jobs, band, width).map((box) => (
          <Block
            key={box.job.id}
            box={box}
            actions={actions}
            formats={formats}
            selected={box.job.id === selectedId}
            faded={Boolean(trade) && box.job.type !== trade}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shift: { position: 'absolute', backgroundColor: colors.white, pointerEvents: 'none' },
  content: { position: 'absolute', zIndex: 2, pointerEvents: 'box-none' },
  off: {
    position: 'absolute',
    left: 4,
    right: 4,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingTop: 2,
    borderRadius: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    backgroundColor: colors.divider,
    pointerEvents: 'none',
  },
});
