import { Checkbox, type CheckboxProps } from 'expo-checkbox';
import type { ReactNode } from 'react';

/** expo-checkbox hands no name to its input, so a label around it does. */
export function TickBox({ label, ...box }: CheckboxProps & { label: string }): ReactNode {
  return (
    <label aria-label={label}>
      <Checkbox {...box} />
    </label>
  );
}
