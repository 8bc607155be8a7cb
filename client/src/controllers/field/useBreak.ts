import { type Break, runningBreak } from '@aplomb/domain/presence/breaks';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import { newId } from '@/device/ids';
import { useFieldDays, useRecord } from './useFieldDays';

export function useBreak(): {
  running: Break | undefined;
  start(): Promise<void>;
  end(): Promise<void>;
} {
  const { company } = useSession();
  const breaks = useFieldDays().data?.breaks ?? [];
  const running = runningBreak(breaks, useNow(), company.timeZone);
  const record = useRecord();
  return {
    running,
    start: () => record({ type: 'startBreak', id: newId() }),
    end: async () => running && record({ type: 'endBreak', id: running.id }),
  };
}
