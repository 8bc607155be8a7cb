import {
  describeAverage,
  ratings,
  type ReviewSummary,
  starCount,
} from '@aplomb/domain/reviews/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Band } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { Stars } from './Stars';

const bestFirst = [...ratings].reverse();

export function RatingSpread({ summary }: { summary: ReviewSummary }): ReactNode {
  const { t } = useTranslation('reviews');
  const formats = useFormats();
  if (summary.average === null) return null;
  return (
    <Band tint="cream" gap={20} style={styles.band}>
      <Column gap={4} align="center">
        <Text variant="headline" weight="heavy" color="strong">
          {describeAverage(summary.average, formats.language)}
        </Text>
        <Stars rating={summary.average} />
        <Text variant="small">{t('count', { count: summary.count })}</Text>
      </Column>
      <Column grow gap={2}>
        {bestFirst.map((rating) => {
          const count = summary.byRating[rating - 1] ?? 0;
          return (
            <Row
              key={rating}
              accessible
              role="img"
              aria-label={`${formats.say(starCount(rating))}, ${t('count', { count })}`}
            >
              <Text variant="small" weight="bold" style={styles.rating}>
                {rating}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / summary.count}%` }]} />
              </View>
              <Text variant="small" align="right" style={styles.count}>
                {formats.number(count)}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Band>
  );
}

const styles = StyleSheet.create({
  band: { paddingVertical: 16, paddingHorizontal: 16 },
  rating: { minWidth: 10 },
  track: { flex: 1, borderRadius: radii.capsule, backgroundColor: colors.white },
  bar: { height: 8, borderRadius: radii.capsule, backgroundColor: colors.accent },
  count: { minWidth: 28 },
});
