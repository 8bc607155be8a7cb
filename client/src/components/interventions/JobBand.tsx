import type { PropsWithChildren, ReactNode } from 'react';
import { TitleBand } from '@/components/shared/TitleBand';
import { TradeDisc } from '@/components/trades/TradeDisc';

/** A job's trade, title and one line about it. Children sit at the far end. */
export function JobBand({
  job,
  detail,
  children,
}: PropsWithChildren<{ job: { type: string; title: string }; detail: string }>): ReactNode {
  return (
    <TitleBand leading={<TradeDisc type={job.type} />} title={job.title} detail={detail}>
      {children}
    </TitleBand>
  );
}
