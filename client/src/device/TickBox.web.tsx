import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import type { TickBoxProps } from './TickBox';

/** expo-checkbox hands no name to its input, so a label around it does. */
export function TickBox({ label, reach, ...box }: TickBoxProps): ReactNode {
  return (
    <label aria-label={label} style={{ padding: reach, cursor: 'pointer' }}>
      <Checkbox {...box} />
    </label>
  );
}
