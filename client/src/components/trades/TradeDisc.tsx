import type { ReactNode } from 'react';
import { useTrade } from '@/api/trades';
import { IconDisc } from '@/components/shared/Avatar';
import { iconsByName } from './icons';

/** A trade's icon on its colour. `type` is the trade's code. */
export function TradeDisc({ type, size }: { type: string; size?: number }): ReactNode {
  const trade = useTrade(type);
  return <IconDisc icon={iconsByName[trade?.icon ?? 'wrench']} fill={trade?.color} size={size} />;
}
