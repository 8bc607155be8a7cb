import { priceEndpoints } from '@aplomb/domain/materials/endpoints';
import { isRate, newPriceItem, type PriceItem, units } from '@aplomb/domain/materials/priceList';
import { asTyped } from '@aplomb/domain/text/decimal';
import { codeFrom } from '@aplomb/domain/trades/wording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { change, useRemote } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { WordingFields } from '@/components/trades/editor/WordingFields';
import { useEntryForm } from '@/controllers/shared/useEntryForm';
import { wordingBoxes } from '@/controllers/trades/wordingBoxes';
import { useFormats } from '@/i18n/useFormats';

export function PriceSheet({ item, onClose }: { item?: PriceItem; onClose(): void }): ReactNode {
  const { t } = useTranslation(['trades', 'materials']);
  const { say, language } = useFormats();
  const { tradeOptions } = useTrades();
  const prices = useRemote(priceEndpoints.list, { all: true }).data?.items ?? [];
  const form = useEntryForm({
    schema: newPriceItem,
    initial: {
      code: '',
      trade: null,
      unit: 'piece',
      archived: false,
      ...item,
      names: wordingBoxes(item?.names),
      unitPrice: asTyped(item?.unitPrice, language),
      vatRate: asTyped((item ?? prices.find(isRate))?.vatRate, language),
    },
    toInput: (values) => ({
      ...values,
      code:
        values.code.trim() ||
        codeFrom(
          values.names,
          prices.map(({ code }) => code),
        ),
    }),
    save: (input) =>
      change(item ? priceEndpoints.update : priceEndpoints.create, input).then(onClose),
  });
  const fixed = item !== undefined && isRate(item);
  return (
    <FormSheet form={form} title={item ? say(item.names) : t('new_prices')} onClose={onClose}>
      <WordingFields form={form} name="names" label={t('name')} />
      <Columns min={190} gap={10}>
        <TextField form={form} name="unitPrice" kind="decimal" label={t('unitPrice')} suffix="€" />
        <TextField form={form} name="vatRate" kind="decimal" label={t('vatRate')} suffix="%" />
      </Columns>
      {!fixed && (
        <Columns min={190} gap={10}>
          <SelectField
            form={form}
            name="unit"
            label={t('unit')}
            options={units.map((value) => ({ value, label: t(`materials:unit_${value}`) }))}
          />
          <SelectField
            form={form}
            name="trade"
            label={t('trade')}
            options={[{ value: '', label: t('everyTrade') }, ...tradeOptions]}
          />
        </Columns>
      )}
      {!item && (
        <TextField form={form} name="code" label={t('code')} placeholder={t('codeIfEmpty')} />
      )}
      {item && !fixed && (
        <ToggleField form={form} name="archived" label={t('archived')} hint={t('archivedHint')} />
      )}
    </FormSheet>
  );
}
