import type { JobRecord } from '@aplomb/domain/interventions/record';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTrades } from '@/api/trades';
import { Column } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii, sizes } from '@/constants/theme';
import { useSession } from '@/context/session';

const MOST_SHOWN = 6;

/** The job types' ready-made sentences, in the customer's language, less those already in the report. */
export function StockPhrases({
  job,
  onPick,
}: {
  job: JobRecord;
  onPick(phrase: string): void;
}): ReactNode {
  const { t } = useTranslation('trades');
  const { company } = useSession();
  const language = job.customer.language ?? company.language;
  const written = job.reportEntries.map(({ text }) => text).join('\n');
  const offered = useTrades()
    .jobTypesOf(job)
    .flatMap(({ phrases }) => phrases.map((phrase) => phrase[language]));
  const unused = [...new Set(offered)].filter((phrase) => !written.includes(phrase));
  if (unused.length === 0) return null;
  return (
    <Column gap={6}>
      <Text variant="label">{t('phrases')}</Text>
      {unused.slice(0, job.jobTypes.length > 0 ? undefined : MOST_SHOWN).map((phrase) => (
        <Tap key={phrase} onPress={() => onPick(phrase)} style={styles.phrase}>
          <Text grow variant="secondary" color="body">
            {phrase}
          </Text>
          <Plus size={16} color={colors.orangeText} />
        </Tap>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  phrase: {
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
});
