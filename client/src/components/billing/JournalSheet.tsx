import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/shared/Columns';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { MomentField } from '@/components/shared/form/MomentField';
import { TextField } from '@/components/shared/form/TextField';
import { Text } from '@/components/shared/Text';
import { useJournalForm } from '@/controllers/billing/useStepForms';

export function JournalSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('billing');
  const form = useJournalForm(onClose);
  return (
    <FormSheet
      form={{ ...form, dirty: false }}
      title={t('exportTitle')}
      submitLabel={t('export')}
      onClose={onClose}
    >
      <Text variant="secondary">{t('exportHint')}</Text>
      <Columns min={150}>
        <MomentField form={form} name="from" mode="date" label={t('from')} />
        <MomentField form={form} name="to" mode="date" label={t('until')} />
      </Columns>
      <TextField
        form={form}
        name="vatRate"
        kind="decimal"
        suffix="%"
        label={t('onlyRate')}
        hint={t('onlyRateHint')}
      />
    </FormSheet>
  );
}
