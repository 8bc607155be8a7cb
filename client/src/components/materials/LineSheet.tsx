import { type MaterialLine, materialLine } from '@aplomb/domain/materials/material';
import { unitNames, units } from '@aplomb/domain/materials/priceList';
import { requiredText } from '@aplomb/domain/api/fields';
import { asTyped } from '@aplomb/domain/text/decimal';
import { both } from '@aplomb/domain/text/localized';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/shared/Columns';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { useFormDraft } from '@/controllers/field/useFormDraft';
import { useEntryForm } from '@/controllers/shared/useEntryForm';
import { useFormats } from '@/i18n/useFormats';

const schema = materialLine
  .pick({ quantity: true, unit: true })
  .extend({ description: requiredText(160) });

interface LineSheetProps {
  jobId: string;
  line: MaterialLine;
  onSave(line: MaterialLine): Promise<unknown>;
  onClose(): void;
}

export function LineSheet({ jobId, line, onSave, onClose }: LineSheetProps): ReactNode {
  const { t } = useTranslation('materials');
  const { say, language } = useFormats();
  const free = !line.code;
  const form = useEntryForm({
    schema,
    initial: {
      description: say(line.names),
      quantity: asTyped(line.quantity, language),
      unit: line.unit,
    },
    save: async ({ description, ...measure }) => {
      await onSave({
        ...line,
        ...measure,
        names: free ? both(description, description) : line.names,
      });
      onClose();
    },
  });
  useFormDraft(form, jobId, `material/${line.code ?? line.names.en}`);
  return (
    <FormSheet form={form} title={free ? t('freeLine') : say(line.names)} onClose={onClose}>
      {free && <TextField form={form} name="description" label={t('description')} autoFocus />}
      <Columns min={140}>
        <TextField
          form={form}
          name="quantity"
          kind="decimal"
          label={t('quantity')}
          autoFocus={!free}
          suffix={free ? undefined : say(unitNames[line.unit])}
        />
        {free && (
          <SelectField
            form={form}
            name="unit"
            label={t('unit')}
            options={units.map((value) => ({ value, label: t(`unit_${value}`) }))}
          />
        )}
      </Columns>
    </FormSheet>
  );
}
