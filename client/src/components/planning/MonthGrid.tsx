import { addDays, inZone, mondayOf, toDay } from '@aplomb/domain/time/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii, sizes } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

export function MonthGrid({
  chosen,
  today,
  onPick,
}: {
  chosen: string;
  today: string;
  onPick(day: string): void;
}): ReactNode {
  const { t } = useTranslation('planning');
  const formats = useFormats();
  const [month, setMonth] = useState(() => inZone(chosen, 'utc').startOf('month'));
  const days = Array.from({ length: 42 }, (_, index) => addDays(mondayOf(toDay(month)), index));

  const cell = (day: string): ReactNode => {
    const date = inZone(day, 'utc');
    const ink = date.month === month.month ? 'strong' : 'muted';
    return (
      <Tap
        key={day}
        label={formats.longDate(day)}
        onPress={() => onPick(day)}
        style={[
          styles.cell,
          styles.day,
          day === today && styles.today,
          day === chosen && styles.chosen,
        ]}
      >
        <Text
          color={day === chosen ? 'white' : ink}
          weight={ink === 'strong' ? 'semibold' : 'regular'}
        >
          {date.day}
        </Text>
      </Tap>
    );
  };
  return (
    <Column gap={4}>
      <Row>
        <Button
          round
          look="quiet"
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => setMonth(month.minus({ months: 1 }))}
        />
        <Text grow variant="heading" align="center">
          {formats.month(toDay(month))}
        </Text>
        <Button
          round
          look="quiet"
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => setMonth(month.plus({ months: 1 }))}
        />
      </Row>
      <Row wrap gap={0}>
        {days.slice(0, 7).map((day) => (
          <Text key={`name ${day}`} variant="label" align="center" style={styles.cell}>
            {formats.weekday(day).slice(0, 2)}
          </Text>
        ))}
        {days.map(cell)}
      </Row>
      <Button look="soft" label={t('today')} onPress={() => onPick(today)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { width: '14.28%' },
  day: {
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  today: { backgroundColor: colors.cream },
  chosen: { backgroundColor: colors.navy },
});
