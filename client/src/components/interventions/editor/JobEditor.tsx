import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Column } from '@/components/shared/Stack';
import type { JobSeed } from '@/controllers/interventions/jobValues';
import { useJobEditor } from '@/controllers/interventions/useJobEditor';
import { BookingFields } from './BookingFields';
import { PlaceFields } from './PlaceFields';
import { SkillsField, WorkField } from './WorkFields';

interface JobEditorProps {
  /** A whole job to edit, or what a new one starts from. */
  seed: JobSeed;
  /** Opens with the suggestions showing. */
  suggest?: boolean;
  onClose(): void;
  onSaved?(job: Intervention): void;
}

export function JobEditor({ seed, suggest = false, onClose, onSaved }: JobEditorProps): ReactNode {
  const { t } = useTranslation('jobEditor');
  const editing = useJobEditor(seed, (job) => {
    onClose();
    onSaved?.(job);
  });
  const { form, values } = editing;
  const assigned = values.technicianId && values.day;
  return (
    <FormSheet
      form={form}
      width={920}
      onClose={onClose}
      title={seed.id ? t('editTitle', { number: seed.number }) : t('newTitle')}
      submitLabel={t(assigned ? 'saveAndAssign' : 'saveDraft')}
    >
      <Columns min={330} gap={24}>
        <Column gap={14}>
          <SectionHeading title={t('whoAndWhat')} />
          <PlaceFields {...editing} />
          <WorkField {...editing} />
          <TextField form={form} name="description" label={t('description')} multiline />
          <Columns min={170}>
            <TextField form={form} name="title" label={t('title')} />
            <TextField form={form} name="orderReference" label={t('orderReference')} />
          </Columns>
          <SkillsField {...editing} />
        </Column>
        <Column gap={14}>
          <SectionHeading title={t('whenAndWho')} />
          <BookingFields {...editing} suggest={suggest} />
        </Column>
      </Columns>
    </FormSheet>
  );
}
