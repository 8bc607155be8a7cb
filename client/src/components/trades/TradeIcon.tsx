import type { ReactNode } from 'react';
import { useTrade } from '@/api/trades';
import { colors } from '@/constants/theme';
import { iconsByName } from './icons';

/** A trade's bare icon, in the trade's colour unless given another. */
export function TradeIcon({
  type,
  size = 16,
  color,
}: {
  type: string;
  size?: number;
  color?: string;
}): ReactNode {
  const trade = useTrade(type);
  const Icon = iconsByName[trade?.icon ?? 'wrench'];
  return <Icon size={size} color={color ?? trade?.color ?? colors.navy} />;
}
