import { useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
  form: { control: Control<Values> };
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value | null | undefined;
  error: string | undefined;
  onChange(value: Value | null): void;
  register(input: unknown): void;
}

/** One value of a form. Its error goes as soon as the person starts to correct it. */
export function useField<Value, Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): Field<Value> {
  'use no memo'; // react-hook-form reports its state through a proxy that memoising would freeze.
  const { field, fieldState } = useController({ control: form.control, name });
  const [corrected, setCorrected] = useState<unknown>();
  return {
    value: field.value,
    error: fieldState.error === corrected ? undefined : fieldState.error?.message,
    register: field.ref,
    onChange: (value) => {
      setCorrected(fieldState.error);
      field.onChange(value);
    },
  };
}
