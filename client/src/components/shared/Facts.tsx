import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Column } from './Stack';
import { Text } from './Text';

/** A value under a small capital label. It shows nothing when there is no value. */
export function Fact({
  label,
  value,
  detail,
}: {
  label: string;
  value: string | null | undefined;
  detail?: string | null;
}): ReactNode {
  if (!value) return null;
  return (
    <Column gap={2}>
      <Text variant="label">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondary" selectable>
          {detail}
        </Text>
      )}
    </Column>
  );
}

/** A large number over its meaning. */
export function Figure({
  value,
  label,
  boxed,
}: {
  value: string | number;
  label: string;
  boxed?: boolean;
}): ReactNode {
  const align = boxed ? 'center' : undefined;
  return (
    <Column gap={0} style={boxed && styles.boxed}>
      <Text variant="figure" align={align}>
        {value}
      </Text>
      <Text variant="small" align={align}>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  boxed: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: 10,
    paddingHorizontal: 6,
    borderRadius: radii.heading,
    backgroundColor: colors.page,
  },
});
