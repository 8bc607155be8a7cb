import { languages } from '@aplomb/domain/text/localized';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/shared/Columns';
import { TextField } from '@/components/shared/form/TextField';
import type { FieldProps } from '@/components/shared/form/useField';
import { Column, Row } from '@/components/shared/Stack';
import { useFormats } from '@/i18n/useFormats';

/** A box for each language, the reader's first. `action` stands at their end. */
export function WordingFields<Values extends FieldValues>({
  form,
  name,
  label,
  multiline,
  action,
}: FieldProps<Values> & { multiline?: boolean; action?: ReactNode }): ReactNode {
  const { t } = useTranslation('trades');
  const own = useFormats().language;
  return (
    <Row align="flex-end">
      <Column grow>
        <Columns min={190} gap={10}>
          {[...new Set([own, ...languages])].map((language) => (
            <TextField
              key={language}
              form={form}
              name={`${name}.${language}` as Path<Values>}
              label={t(`in_${language}`, { label })}
              multiline={multiline}
              placeholder={language === own ? undefined : t('sameIfEmpty')}
            />
          ))}
        </Columns>
      </Column>
      {action}
    </Row>
  );
}
