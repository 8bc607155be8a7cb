import type { JobChecklist } from '@aplomb/domain/checklists/checklist';
import { checklistTitle } from '@aplomb/domain/checklists/names';
import { itemsLeft } from '@aplomb/domain/checklists/outcome';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Band, Section } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import {
  type SaveAnswers,
  useChecklistAnswers,
} from '@/controllers/checklists/useChecklistAnswers';
import { useFormats } from '@/i18n/useFormats';
import type { ItemPhotos } from './Failure';
import { InstrumentPicker } from './InstrumentPicker';
import { ItemRow } from './ItemRow';
import { StandingPill } from './pills';

interface ChecklistCardProps {
  checklist: JobChecklist;
  /** Left out in the editor's preview. */
  job?: JobRecord;
  photos?: ItemPhotos;
  onSave: SaveAnswers;
}

/** One checklist to fill in. Each valid answer is saved as soon as it is given. */
export function ChecklistCard({ checklist, job, photos, onSave }: ChecklistCardProps): ReactNode {
  const { t } = useTranslation('checklists');
  const { say, language } = useFormats();
  const { controls, refused, saveAll, nameInstrument } = useChecklistAnswers(
    checklist,
    job?.id ?? null,
    onSave,
  );
  const total = checklist.items.filter(({ optional }) => !optional).length;
  const left = itemsLeft(checklist);
  const reasons = refused.flatMap(({ item, fault }) =>
    fault ? `${say(item.labels)} – ${say(fault.text)}` : [],
  );
  return (
    <Section
      title={checklistTitle(checklist, language)}
      aside={t('progress', { done: total - left, total })}
    >
      {job && checklist.showsMeterNumber && (
        <Band tint="page">
          <Text grow variant="secondary">
            {t('meterNumber')}
          </Text>
          <Text variant="strong" selectable>
            {job.site.gasMeterNumber ?? t('noMeterNumber')}
          </Text>
        </Band>
      )}
      {controls.map((control) => (
        <ItemRow key={control.item.code} control={control} photos={photos} />
      ))}
      <InstrumentPicker checklist={checklist} onPick={nameInstrument} />
      {say(checklist.notice) !== '' && <Text variant="small">{say(checklist.notice)}</Text>}
      {reasons.length > 0 && <Notice tone="red" title={t('notSaved')} text={reasons.join('\n')} />}
      <Row wrap justify="space-between">
        <Row>
          {checklist.required && left > 0 && !checklist.outcome ? (
            <Pill tone="amber" label={t('required')} />
          ) : (
            <StandingPill checklist={checklist} />
          )}
        </Row>
        {job && <Button look="navy" label={t('save')} onPress={saveAll} />}
      </Row>
    </Section>
  );
}
