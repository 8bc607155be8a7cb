import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';
import type { Option } from './Options';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface SegmentedProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap={0} align="stretch" style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            hitSlop={4}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text weight="bold" color={chosen ? 'white' : 'muted'} align="center">
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.peach,
    backgroundColor: colors.white,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    minWidth: 62,
    paddingHorizontal: 10,
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  chosen: { backgroundColor: colors.navy, boxShadow: `inset -26px 0 30px -8px ${colors.indigo}` },
});
