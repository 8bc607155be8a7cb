import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/Chips';
import { Columns } from '@/components/shared/Columns';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { MomentField } from '@/components/shared/form/MomentField';
import { TextField } from '@/components/shared/form/TextField';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useJournalForm, usualPeriods } from '@/controllers/billing/useJournalForm';

export function JournalSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('billing');
  const { form, period, choose } = useJournalForm(onClose);
  return (
    <FormSheet
      form={{ ...form, dirty: false }}
      title={t('exportTitle')}
      submitLabel={t('export')}
      onClose={onClose}
    >
      <Text variant="secondary">{t('exportHint')}</Text>
      <Row wrap>
        {usualPeriods.map((name) => (
          <Chip key={name} text={t(name)} active={name === period} onPress={() => choose(name)} />
        ))}
      </Row>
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
