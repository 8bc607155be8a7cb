import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MomentInput, type MomentInputProps } from '@/device/MomentInput';
import { FieldBox, FieldFrame, type Labelled } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export function MomentBox({ hint, error, ...input }: MomentInputProps & Labelled): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <FieldBox focused={focused} error={error}>
        <MomentInput {...input} onFocus={() => setFocused(true)} onBlur={() => setFocused(false)} />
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
