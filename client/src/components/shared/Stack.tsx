import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

export interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap = 12, align, justify, grow, style, ...rest }: StackProps): ReactNode {
  return (
    <View
      {...rest}
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0, minHeight: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
