import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { OnNight } from '../Input';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above and its error, or hint, below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<Partial<Labelled>>): ReactNode {
  const night = use(OnNight);
  return (
    <Column gap={6}>
      {Boolean(label) && (
        <Text variant="secondary" weight="semibold" color={night ? 'nightText' : 'body'}>
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text
          role="alert"
          variant="small"
          weight="semibold"
          color={night ? 'nightDanger' : 'danger'}
        >
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="small" color={night ? 'nightText' : 'muted'}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldBox({
  focused,
  error,
  children,
}: PropsWithChildren<{ focused?: boolean; error?: string }>): ReactNode {
  const night = use(OnNight);
  return (
    <Row
      style={[
        styles.box,
        night && styles.night,
        focused && styles.focused,
        Boolean(error) && styles.wrong,
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 46,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.white,
  },
  night: {
    minHeight: 54,
    paddingHorizontal: 20,
    borderRadius: radii.card,
    borderColor: colors.nightOutline,
    backgroundColor: colors.nightInput,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  wrong: { borderColor: colors.danger },
});
