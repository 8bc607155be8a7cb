import { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import { checklistTitle } from '@aplomb/domain/checklists/names';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { SelectField } from '@/components/shared/form/Select';
import type { FieldProps } from '@/components/shared/form/useField';
import { useFormats } from '@/i18n/useFormats';

/** Chooses a checklist, or none. The trade's own come first. */
export function ChecklistField<Values extends FieldValues>({
  trade,
  ...field
}: FieldProps<Values> & { trade: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormats();
  const { tradeName } = useTrades();
  const chosen: unknown = useWatch({ control: field.form.control, name: field.name });
  const templates = useRemote(checklistEndpoints.list, {}).data?.items ?? [];
  const options = templates
    .filter(({ archived, referenceCode }) => !archived || referenceCode === chosen)
    .sort((a, b) => Number(b.trade === trade) - Number(a.trade === trade))
    .map((template) => ({
      value: template.referenceCode,
      label: checklistTitle(template, language),
      detail: tradeName(template.trade),
    }));
  return <SelectField {...field} options={[{ value: '', label: t('none') }, ...options]} />;
}
