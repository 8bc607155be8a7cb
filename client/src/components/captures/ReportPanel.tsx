import { MAX_REPORT_LENGTH, type ReportEntry } from '@aplomb/domain/interventions/captures';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PanelProps } from '@/components/job/panel';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { StockPhrases } from '@/components/trades/StockPhrases';
import { useReport } from '@/controllers/captures/useReport';
import { AudioPlayer } from './AudioPlayer';
import { DictateButton, TranscriptionSwitch } from './DictateButton';
import { SavedText } from './SavedText';

const box = { bare: true, multiline: true, maxLength: MAX_REPORT_LENGTH };

export function ReportPanel({ job, editable }: PanelProps): ReactNode {
  const { t } = useTranslation('captures');
  const { typed, type, dictation, others, isOwn, write, remove } = useReport(job);
  const empty = job.reportEntries.length === 0;

  const entryView = (entry: ReportEntry): ReactNode => {
    const own = editable && isOwn(entry);
    return (
      <Column key={entry.id} gap={8}>
        {entry.audioKey && (
          <AudioPlayer entry={entry}>
            {own && (
              <Button
                round
                look="quiet"
                icon={Trash}
                label={t('removeRecording')}
                onPress={() => remove(entry.id)}
              />
            )}
          </AudioPlayer>
        )}
        {own && (
          <SavedText
            {...box}
            label={t('dictatedWords')}
            placeholder={t('noWords')}
            saved={entry.text ?? ''}
            save={(text) => write(entry.id, text)}
            style={!entry.text && styles.unused}
          />
        )}
        {!own && entry.text && <Text selectable>{entry.text}</Text>}
      </Column>
    );
  };

  return (
    <Section
      title={t('workDone')}
      aside={editable && empty && <Pill tone="red" label={t('needed')} />}
    >
      <DictateButton dictation={dictation} editable={editable} />
      {(editable ? others : job.reportEntries).map(entryView)}
      {editable && (
        <SavedText
          {...box}
          label={t('workDone')}
          placeholder={t('reportExample')}
          hint={t('savedAsTyped')}
          saved={typed}
          save={type}
          shortcuts={(append) => <StockPhrases job={job} onPick={append} />}
          style={styles.typed}
        />
      )}
      {!editable && empty && <Text variant="secondary">{t('noReport')}</Text>}
      {editable && <TranscriptionSwitch />}
    </Section>
  );
}

const styles = StyleSheet.create({
  typed: { minHeight: 132 },
  unused: { minHeight: 46, height: 46 },
});
