import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentInput, type MomentInputProps } from '@/device/MomentInput';
import { useFormats } from '@/i18n/useFormats';
import { Text } from '../Text';
import { FieldBox, FieldFrame, type Labelled } from './FieldFrame';
import { type FieldProps, useField } from './useField';

type MomentBoxProps = Pick<MomentInputProps, 'mode' | 'value' | 'onChange'> & Labelled;

export function MomentBox({ hint, error, ...input }: MomentBoxProps): ReactNode {
  const { t } = useTranslation();
  const { date } = useFormats();
  const words = input.value && input.mode === 'date' ? date(input.value) : input.value;
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <FieldBox focused={focused} error={error}>
        <MomentInput
          {...input}
          onFocus={() => setFocused(true)}
          focused={focused}
          onBlur={() => setFocused(false)}
        >
          <Text numberOfLines={1} color={words ? 'strong' : 'muted'} style={{ fontSize: 15 }}>
            {words || t('choose')}
          </Text>
        </MomentInput>
      </FieldBox>
    </FieldFrame>
  );
}

/** A date (`YYYY-MM-DD`) or a time (`HH:mm`), null when empty. */
export function MomentField<Values extends FieldValues>({
  form,
  name,
  ...box
}: FieldProps<Values> & Pick<MomentInputProps, 'mode'>): ReactNode {
  const { value, error, onChange } = useField<string, Values>({ form, name });
  return (
    <MomentBox
      {...box}
      value={value ?? ''}
      error={error}
      onChange={(picked) => onChange(picked || null)}
    />
  );
}
