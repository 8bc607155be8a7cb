import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { TextField } from '@/components/shared/form/TextField';
import { Notice } from '@/components/shared/Notice';
import { Toggle } from '@/components/shared/Toggle';
import { pricedOf } from '@/controllers/billing/draftValues';
import type { DraftEditing } from '@/controllers/billing/useDraftEditor';
import { TotalsTable } from '../TotalsTable';

export function DraftClosing({ form, terms, usualRate }: DraftEditing): ReactNode {
  const { t } = useTranslation('billing');
  const [lines, reverseCharge] = useWatch({
    control: form.control,
    name: ['lines', 'reverseCharge'],
  });
  const priced = lines.flatMap((line) => pricedOf(line) ?? []);
  const unpriced = priced.filter(({ unitPrice }) => Number(unitPrice) === 0).length;
  const setReverseCharge = (on: boolean): void => {
    form.setValue('reverseCharge', on, { shouldDirty: true });
    lines.forEach((_, index) =>
      form.setValue(`lines.${index}.vatRate`, on ? '0' : usualRate, { shouldDirty: true }),
    );
  };
  return (
    <Columns min={320}>
      <Card>
        <TextField multiline form={form} name="notes" label={t('notes')} />
        {!terms.vatExempt && (
          <Toggle
            label={t('reverseCharge')}
            hint={t('reverseChargeHint')}
            value={reverseCharge}
            onChange={setReverseCharge}
          />
        )}
      </Card>
      <Card>
        {unpriced > 0 && <Notice text={t('unpriced', { count: unpriced })} />}
        <TotalsTable lines={priced} />
      </Card>
    </Columns>
  );
}
