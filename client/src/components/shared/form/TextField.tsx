import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Input, type InputProps, OnNight } from '../Input';
import { Text } from '../Text';
import { FieldBox, FieldFrame } from './FieldFrame';
import { ReturnKeyContext } from './Form';
import { type FieldProps, useField } from './useField';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and autofill for each kind of value. */
const kinds = {
  text: {},
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, InputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<
      InputProps,
      | 'placeholder'
      | 'multiline'
      | 'autoFocus'
      | 'autoComplete'
      | 'readOnly'
      | 'numberOfLines'
      | 'selectTextOnFocus'
    > {
  kind?: keyof typeof kinds;
  /** A unit, shown after the value. */
  suffix?: string;
  /** Hides the label, in a table whose column already shows it. */
  bare?: boolean;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  kind = 'text',
  suffix,
  bare,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation('access');
  const { value, error, onChange, register } = useField<string | number, Values>({ form, name });
  const returnKey = use(ReturnKeyContext);
  const night = use(OnNight);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';

  const moveOn = (): void => {
    const mounted = [...(returnKey?.inputs ?? [])].filter(([, box]) => box);
    const next = mounted[mounted.findIndex(([field]) => field === name) + 1]?.[1];
    if (next) next.focus();
    else returnKey?.submit();
  };

  return (
    <FieldFrame label={bare ? undefined : label} hint={hint} error={error}>
      <FieldBox focused={focused} error={error}>
        <Input
          {...kinds[kind]}
          {...input}
          ref={(box) => {
            register(box);
            returnKey?.inputs.set(name, box);
          }}
          aria-label={label}
          value={String(value ?? '')}
          secureTextEntry={secret && !revealed}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...(!input.multiline && { onSubmitEditing: moveOn, blurOnSubmit: false })}
        />
        {Boolean(suffix) && <Text variant="secondary">{suffix}</Text>}
        {secret && (
          <Button
            round
            look={night ? 'nightQuiet' : 'quiet'}
            icon={revealed ? Eye : EyeOff}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ reveal: { marginRight: -12 } });
