import { Checkbox, type CheckboxProps } from 'expo-checkbox';
import type { ReactNode } from 'react';

export interface TickBoxProps extends CheckboxProps {
  label: string;
  /** The room around the box, in which a tap still counts. */
  reach: number;
}

export function TickBox({ label, reach, style, ...box }: TickBoxProps): ReactNode {
  return (
    <Checkbox
      accessibilityLabel={label}
      hitSlop={reach}
      {...box}
      style={[style, { margin: reach }]}
    />
  );
}
