import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, use } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { colors, radii } from '@/constants/theme';
import { Button } from '../Button';
import { OnNight } from '../Input';
import { type Option, Options } from '../Options';
import { Popover } from '../Popover';
import { Row } from '../Stack';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { FieldBox, FieldFrame, type Labelled } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface PickerProps extends Labelled {
  chosen?: Omit<Option, 'value'>;
  placeholder?: string;
  /** Hides the label, in a table whose column already shows it. */
  bare?: boolean;
  children(close: () => void): ReactNode;
}

/** A box that shows what is chosen, and opens its children to choose again. */
export function Picker({ chosen, placeholder, bare, children, ...frame }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [ink, faint] = use(OnNight)
    ? (['white', 'nightText'] as const)
    : (['strong', 'muted'] as const);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  const box = (open: () => void): ReactNode => (
    <Tap label={`${frame.label}: ${shown}`} onPress={open} style={{ borderRadius: radii.input }}>
      <FieldBox error={frame.error}>
        {chosen?.leading}
        <Text
          grow
          numberOfLines={2}
          color={chosen ? ink : faint}
          style={{ fontSize: 15, marginVertical: 8 }}
        >
          {shown}
        </Text>
        <ChevronDown size={18} color={colors[faint]} />
      </FieldBox>
    </Tap>
  );
  return (
    <FieldFrame {...frame} label={bare ? undefined : frame.label}>
      <Popover title={frame.label} trigger={box}>
        {children}
      </Popover>
    </FieldFrame>
  );
}

interface SelectProps<Value extends string> extends Labelled {
  options: Option<Value>[];
  value: string | null | undefined;
  placeholder?: string;
  bare?: boolean;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...picker
}: SelectProps<Value>): ReactNode {
  const current = value ?? '';
  return (
    <Picker {...picker} chosen={options.find((option) => option.value === current)}>
      {(close) => (
        <Options
          options={options}
          chosen={[current]}
          onPick={(picked) => {
            close();
            onChange(picked);
          }}
        />
      )}
    </Picker>
  );
}

/** An option whose value is empty stands for null. */
export function SelectField<Values extends FieldValues>({
  form,
  name,
  ...select
}: FieldProps<Values> & { options: Option[]; placeholder?: string; bare?: boolean }): ReactNode {
  const { value, error, onChange } = useField<string, Values>({ form, name });
  return (
    <Select
      {...select}
      value={value}
      error={error}
      onChange={(picked) => onChange(picked || null)}
    />
  );
}

export function MultiSelectField<Values extends FieldValues>({
  form,
  name,
  options,
  allLabel,
  ...words
}: FieldProps<Values> & { options: Option[]; allLabel: string }): ReactNode {
  const { t } = useTranslation();
  const { value, error, onChange } = useField<string[], Values>({ form, name });
  const chosen = value ?? [];
  const all = chosen.length === options.length;
  const names = options.filter((option) => chosen.includes(option.value)).map(({ label }) => label);
  const toggle = (picked: string): void =>
    onChange(
      chosen.includes(picked) ? chosen.filter((other) => other !== picked) : [...chosen, picked],
    );
  return (
    <Picker {...words} error={error} chosen={{ label: all ? allLabel : names.join(', ') }}>
      {(close) => (
        <>
          <Row>
            <Button
              grow
              look="outline"
              label={t(all ? 'none' : 'all')}
              onPress={() => onChange(all ? [] : options.map((option) => option.value))}
            />
            <Button grow label={t('done')} onPress={close} />
          </Row>
          <Options options={options} chosen={chosen} onPick={toggle} />
        </>
      )}
    </Picker>
  );
}
