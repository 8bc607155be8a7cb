import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';
import { useBusy } from './useBusy';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  /** Shows the switch alone, where the row around it already names it. */
  bare?: boolean;
}

export function Toggle({ label, hint, value, onChange, bare }: ToggleProps): ReactNode {
  const [busy, flip] = useBusy(() => onChange(!value));
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={value}
      aria-busy={busy}
      onPress={flip}
      style={styles.row}
    >
      {!bare && (
        <Column grow gap={1}>
          <Text variant="strong">{label}</Text>
          {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
        </Column>
      )}
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    borderRadius: radii.input,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.inputOutline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: { width: 22, height: 22, borderRadius: radii.capsule, backgroundColor: colors.white },
});
