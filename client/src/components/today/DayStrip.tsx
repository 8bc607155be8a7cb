import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import type { Today } from '@/controllers/field/useToday';
import { useFormats } from '@/i18n/useFormats';

const MOST_DOTS = 4;

export function DayStrip({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation('field');
  const { weekday, shortWeekday } = useFormats();
  return (
    <Row role="tablist" aria-label={t('days')} gap={0} style={styles.strip}>
      {today.week.map(({ day, jobCount }) => {
        const shown = day === today.day;
        const [name, date] = shortWeekday(day).split(' ');
        return (
          <Tap
            key={day}
            role="tab"
            aria-selected={shown}
            label={t('dayWithJobs', { day: weekday(day), count: jobCount })}
            onPress={() => today.show(day)}
            style={[styles.day, shown && styles.shown]}
          >
            <Text
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              color={shown ? 'white' : 'muted'}
            >
              {name}
            </Text>
            <Text weight="bold" color={shown ? 'white' : 'strong'}>
              {date}
            </Text>
            <Row gap={2} style={styles.dots}>
              {Array.from({ length: Math.min(jobCount, MOST_DOTS) }, (_, dot) => (
                <View key={dot} style={styles.dot} />
              ))}
            </Row>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radii.band, backgroundColor: colors.white },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.band },
  shown: { backgroundColor: colors.navy },
  dots: { height: 5 },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.accent },
});
