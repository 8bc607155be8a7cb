import type { PropsWithChildren, ReactNode } from 'react';
import { Band } from '@/components/shared/Card';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';

/** A job's trade, title and one line about it. Children sit at the far end. */
export function JobBand({
  job,
  detail,
  children,
}: PropsWithChildren<{ job: { type: string; title: string }; detail: string }>): ReactNode {
  return (
    <Band>
      <TradeDisc type={job.type} />
      <Column grow gap={0}>
        <Text variant="heading">{job.title}</Text>
        <Text variant="secondary">{detail}</Text>
      </Column>
      {children}
    </Band>
  );
}
