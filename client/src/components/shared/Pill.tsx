import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, type Tone, tones } from '@/constants/theme';
import { Row } from './Stack';
import { Text } from './Text';

export function Pill({
  label,
  tone = 'grey',
  icon: Icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <Row gap={5} style={[styles.pill, { backgroundColor: fill }]}>
      {Icon && <Icon size={13} color={ink} />}
      <Text variant="small" weight="bold" numberOfLines={1} style={{ color: ink }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The white edge keeps its shape on a band of its own tint.
  pill: {
    borderWidth: 1,
    borderColor: colors.white,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.capsule,
  },
});
