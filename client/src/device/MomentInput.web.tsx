import type { CSSProperties, ReactNode } from 'react';
import { colors, fonts } from '@/constants/theme';
import type { MomentInputProps } from './MomentInput';

export function MomentInput({ mode, label, onChange, ...input }: MomentInputProps): ReactNode {
  const max = mode === 'date' ? '2199-12-31' : undefined;
  return (
    <input
      {...input}
      type={mode}
      max={max}
      aria-label={label}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 44,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.strong,
  fontFamily: fonts.regular,
  fontSize: 15,
};
