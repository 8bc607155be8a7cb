import type { Absence } from '@aplomb/domain/planning/plan';
import { formatDuration } from '@aplomb/domain/time/formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Column } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { radii } from '@/constants/theme';
import { type DayBand, jobStretch, MINUTE_MS, stretchOf } from './axis';
import type { CrewColumn } from './grid';

interface CrewHeadingProps {
  column: CrewColumn;
  bands: DayBand[];
  absences: Absence[];
  left: number;
  width: number;
  onPress(personId: string): void;
}

function minutesBooked({ jobs }: CrewColumn, bands: DayBand[]): number {
  const parts = jobs
    .map(jobStretch)
    .flatMap((job) =>
      bands.map((band) => Math.min(job.to, band.to) - Math.max(job.from, band.from)),
    );
  return parts.reduce((sum, part) => sum + Math.max(0, part), 0) / MINUTE_MS;
}

export function CrewHeading({
  column,
  bands,
  absences,
  left,
  width,
  onPress,
}: CrewHeadingProps): ReactNode {
  const { t } = useTranslation('planning');
  const { id, name } = column.person;
  const away = absences.find((absence) => {
    const { from, to } = stretchOf(absence);
    return absence.userId === id && bands.every((band) => from <= band.from && band.to <= to);
  });
  return (
    <Tap onPress={() => onPress(id)} style={[styles.heading, { left, width }]}>
      <Avatar name={name} size={32} />
      <Column grow gap={0}>
        <Text variant="secondary" weight="bold" color="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="small" numberOfLines={1} style={styles.booked}>
          {away
            ? t(away.kind)
            : t('booked', { duration: formatDuration(minutesBooked(column, bands)) })}
        </Text>
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  booked: { fontSize: 11 },
  heading: {
    position: 'absolute',
    top: 8,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 5,
    borderRadius: radii.heading,
  },
});
