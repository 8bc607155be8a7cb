import { countDueEntries } from '@aplomb/domain/registers/endpoints';
import type { ReactNode } from 'react';
import { useRemote } from '@/api/queries';
import { Pill } from '@/components/shared/Pill';

export function DueCount(): ReactNode {
  const count = useRemote(countDueEntries, {}).data?.count ?? 0;
  return count > 0 && <Pill tone="amber" label={String(count)} />;
}
