import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ToggleChip } from '../Chips';
import type { Option } from '../Options';
import { Segmented } from '../Segmented';
import { Row } from '../Stack';
import { Toggle } from '../Toggle';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export function ToggleField<Values extends FieldValues>({
  form,
  name,
  ...words
}: FieldProps<Values>): ReactNode {
  const { value, onChange } = useField<boolean, Values>({ form, name });
  return <Toggle {...words} value={value ?? false} onChange={onChange} />;
}

/** One of two or three choices, all in view. */
export function SegmentedField<Values extends FieldValues>({
  form,
  name,
  options,
  ...words
}: FieldProps<Values> & { options: Option[] }): ReactNode {
  const { value, error, onChange } = useField<string, Values>({ form, name });
  return (
    <FieldFrame {...words} error={error}>
      <Segmented label={words.label} options={options} value={value ?? ''} onChange={onChange} />
    </FieldFrame>
  );
}

/** Any number of choices. */
export function ChipsField<Values extends FieldValues>({
  form,
  name,
  options,
  ...words
}: FieldProps<Values> & { options: Option[] }): ReactNode {
  const { value, error, onChange } = useField<string[], Values>({ form, name });
  const chosen = value ?? [];
  return (
    <FieldFrame {...words} error={error}>
      <Row wrap role="group" aria-label={words.label}>
        {options.map((option) => (
          <ToggleChip
            key={option.value}
            label={option.label}
            value={chosen.includes(option.value)}
            onChange={(on) =>
              onChange(
                on ? [...chosen, option.value] : chosen.filter((other) => other !== option.value),
              )
            }
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
