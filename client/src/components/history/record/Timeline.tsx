import type { TimelineEvent } from '@aplomb/domain/interventions/events';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconDisc } from '@/components/shared/Avatar';
import { Section } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, tones } from '@/constants/theme';
import { type TimelineLine, useTimeline } from '@/controllers/history/timeline/useTimeline';
import { BOLD_MARK } from '@/controllers/history/timeline/voice';

function withBold(text: string): ReactNode {
  return text.split(BOLD_MARK).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} variant="inline" weight="bold" color="strong">
        {part}
      </Text>
    ),
  );
}

function Line({ time, icon, fill = 'navy', text, details, synced }: TimelineLine): ReactNode {
  return (
    <Row gap={10} align="flex-start">
      <Text variant="secondary" style={styles.time}>
        {time}
      </Text>
      <IconDisc icon={icon} size={26} fill={colors[fill]} />
      <Column grow gap={1} style={styles.words}>
        <Text selectable>{withBold(text)}</Text>
        {details.map((detail) => (
          <Text key={detail} selectable variant="secondary">
            {withBold(detail)}
          </Text>
        ))}
        {synced && (
          <Row gap={5}>
            <CloudOff size={13} color={tones.amber.ink} />
            <Text grow variant="small" style={styles.synced}>
              {synced}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function Timeline({ events }: { events: TimelineEvent[] }): ReactNode {
  const { t } = useTranslation('timeline');
  const lines = useTimeline(events);
  return (
    <Section title={t('title')}>
      <Column role="list" aria-label={t('title')} gap={10}>
        {lines.map((line, index) => (
          <Column key={line.id} role="listitem" gap={8}>
            {line.day !== lines[index - 1]?.day && <Text variant="label">{line.day}</Text>}
            <Line {...line} />
          </Column>
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 38, paddingTop: 4, fontVariant: ['tabular-nums'] },
  words: { paddingTop: 3 },
  synced: { color: tones.amber.ink },
});
