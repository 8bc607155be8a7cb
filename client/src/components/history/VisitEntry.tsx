import { partsUsed, type SiteVisit } from '@aplomb/domain/history/visit';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/shared/Pill';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { colors, sizes } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { Gallery } from './Gallery';
import { Highlighted } from './Highlighted';
import { JobStanding } from './JobRow';

/** One earlier visit, on the thread of a site's history. */
export function VisitEntry({ visit, terms }: { visit: SiteVisit; terms: string[] }): ReactNode {
  const { t } = useTranslation('history');
  const router = useRouter();
  const { date, duration, language } = useFormats();
  const { id, type, title, report, technicianName, onSiteMin, hasOpenDefect } = visit;
  const parts = partsUsed(visit, language);
  return (
    <Row gap={12} align="stretch">
      <Column gap={4} align="center">
        <TradeDisc type={type} size={36} />
        <View style={styles.thread} />
      </Column>
      <Column grow gap={6} style={styles.words}>
        <Tap role="link" onPress={() => router.push(`/jobs/${id}`)} style={styles.heading}>
          <Column grow gap={0}>
            <Text variant="heading">
              <Highlighted text={title} terms={terms} />
            </Text>
            <Text variant="small">
              {dotted(
                date(visit.completedAt ?? visit.listedAt),
                technicianName,
                onSiteMin !== null && duration(onSiteMin),
              )}
            </Text>
          </Column>
          <ChevronRight size={18} color={colors.muted} />
        </Tap>
        {report !== '' && (
          <Text selectable>
            <Highlighted text={report} terms={terms} />
          </Text>
        )}
        {parts !== '' && (
          <Text variant="secondary">
            <Highlighted text={parts} terms={terms} />
          </Text>
        )}
        {(hasOpenDefect || visit.outcome !== 'resolved') && (
          <Row>
            {hasOpenDefect ? (
              <Pill tone="red" label={t('openDefect')} />
            ) : (
              <JobStanding job={visit} />
            )}
          </Row>
        )}
        <Gallery photos={visit.photos} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2, backgroundColor: colors.divider },
  words: { paddingBottom: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch, marginTop: -4 },
});
