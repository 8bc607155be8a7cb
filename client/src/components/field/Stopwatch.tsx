import { Duration } from 'luxon';
import type { ReactNode } from 'react';
import { Text, type TextProps } from '@/components/shared/Text';
import { useNow } from '@/context/useNow';

export function clockFace(seconds: number): string {
  return Duration.fromObject({ seconds: Math.max(0, Math.floor(seconds)) }).toFormat(
    seconds < 3600 ? 'm:ss' : 'h:mm:ss',
  );
}

export function Stopwatch({ since, ...text }: TextProps & { since: string }): ReactNode {
  const now = useNow(500);
  return (
    <Text role="timer" {...text} style={{ fontVariant: ['tabular-nums'] }}>
      {clockFace((Date.parse(now) - Date.parse(since)) / 1000)}
    </Text>
  );
}
