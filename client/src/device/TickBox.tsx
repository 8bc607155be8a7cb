import { Checkbox, type CheckboxProps } from 'expo-checkbox';
import type { ReactNode } from 'react';

export function TickBox({ label, ...box }: CheckboxProps & { label: string }): ReactNode {
  return <Checkbox accessibilityLabel={label} {...box} />;
}
