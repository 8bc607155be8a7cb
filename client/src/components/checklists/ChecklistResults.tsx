import type { ChecklistItem, ItemAnswer } from '@aplomb/domain/checklists/checklist';
import { checklistTitle, describeValue, resultNames } from '@aplomb/domain/checklists/names';
import { isVerdict } from '@aplomb/domain/checklists/outcome';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { dotted } from '@aplomb/domain/text/dotted';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/shared/Card';
import { Fact } from '@/components/shared/Facts';
import { Pill } from '@/components/shared/Pill';
import { Column, Row } from '@/components/shared/Stack';
import { StoredImage } from '@/components/shared/StoredImage';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { ItemHint } from './ItemHint';
import { SeverityPill, StandingPill } from './pills';

function Verdict({ item }: { item: ChecklistItem }): ReactNode {
  const { t } = useTranslation('checklists');
  const { say } = useFormats();
  if (item.result === null) return <Text variant="small">{t('unanswered')}</Text>;
  if (item.result === 'na') return <Pill label={t('na')} />;
  if (item.result === 'nok') return <Pill tone="red" label={say(resultNames.nok)} />;
  return (
    isVerdict(item) && (
      <Pill tone="green" label={item.kind === 'tick' ? t('ticked') : say(resultNames.ok)} />
    )
  );
}

function ResultRow({ item, children }: PropsWithChildren<{ item: ChecklistItem }>): ReactNode {
  const { t } = useTranslation('checklists');
  const { say, language } = useFormats();
  const value = describeValue(item, language);
  const inWords = (answer: ItemAnswer): string =>
    dotted(
      answer.result && say(resultNames[answer.result]),
      describeValue({ ...item, ...answer }, language),
      answer.comment,
    );
  return (
    <Column gap={6} style={styles.row}>
      <Row>
        <Column grow gap={1}>
          <Text>{say(item.labels)}</Text>
          <ItemHint item={item} />
          {item.kind !== 'reading' && value !== '' && (
            <Text variant="strong" selectable>
              {value}
            </Text>
          )}
        </Column>
        {item.kind === 'reading' && <Text variant="strong">{value}</Text>}
        <Row>
          <Verdict item={item} />
        </Row>
      </Row>
      {item.comment !== '' && (
        <Row align="flex-start">
          {item.severity && <SeverityPill severity={item.severity} />}
          <Text grow selectable color={item.result === 'nok' ? 'danger' : 'muted'}>
            {item.comment}
          </Text>
        </Row>
      )}
      {children}
      {item.otherAnswers.map((answer) => (
        <Text key={answer.authorId} variant="small">
          {t('colleague', { answer: inWords(answer) })}
        </Text>
      ))}
    </Column>
  );
}

interface ResultsProps {
  job: Pick<JobRecord, 'checklists' | 'photos' | 'site'>;
  /** For photos that may still be on the device. */
  showPhoto?(photoId: string): ReactNode;
}

/** A job's checklists, to read: one card each, and nothing if it has none. */
export function ChecklistResults({ job, showPhoto }: ResultsProps): ReactNode {
  const { t } = useTranslation('checklists');
  const { say, language, date } = useFormats();
  const showStored = (photoId: string): ReactNode => {
    const photo = job.photos.find(({ id }) => id === photoId);
    return (
      photo && <StoredImage fileKey={photo.fileKey} alt={photo.caption} style={styles.photo} />
    );
  };
  return job.checklists.map((checklist) => {
    const { referenceCode, items, instrument, notice, version } = checklist;
    return (
      <Section
        key={referenceCode}
        title={checklistTitle(checklist, language)}
        aside={
          <Row>
            <StandingPill checklist={checklist} />
          </Row>
        }
      >
        {items.map((item) => (
          <ResultRow key={item.code} item={item}>
            {item.photoId && (showPhoto ?? showStored)(item.photoId)}
          </ResultRow>
        ))}
        {checklist.showsMeterNumber && (
          <Fact label={t('meterNumber')} value={job.site.gasMeterNumber} />
        )}
        {instrument && (
          <Fact
            label={t('instrument')}
            value={`${instrument.name} · ${instrument.serial}`}
            detail={t('calibratedUntil', { date: date(instrument.nextCalibration) })}
          />
        )}
        <Text variant="small">{dotted(t('version', { version }), say(notice))}</Text>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10, borderBottomWidth: 1, borderBottomColor: colors.divider },
  photo: { width: 120, height: 90, borderRadius: radii.input },
});
