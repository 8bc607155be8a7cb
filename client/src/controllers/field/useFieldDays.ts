import type { FieldAction } from '@aplomb/domain/field/actions';
import type { FieldDays, FieldJob } from '@aplomb/domain/field/days';
import type { TradeWrite } from '@aplomb/domain/trades/writes';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Remote } from '@/api/queries';
import { useSession } from '@/context/session';
import { daysWith, type Entry } from '@/offline/entry';
import { type FieldKit, fieldKitOf } from '@/offline/fieldKit';
import { type Particulars, recordAction } from '@/offline/record';

export function useFieldKit(): FieldKit {
  return fieldKitOf(useSession().user.id);
}

export function useOutboxEntries(): Entry[] {
  return useStore(useFieldKit().outbox.state, (state) => state.entries);
}

export function useDaysOf(userId: string): Remote<FieldDays> {
  const { outbox, daysQuery } = fieldKitOf(userId);
  const { data, error, refetch } = useQuery(daysQuery);
  const entries = useStore(outbox.state, (state) => state.entries);
  // Without the outbox, a job completed offline would offer Start route again.
  const loaded = useStore(outbox.state, (state) => state.loaded);
  return { data: data && loaded ? daysWith(data, entries) : undefined, error, refetch };
}

/** The signed-in person's days: the server's last copy, with their waiting actions applied. */
export function useFieldDays(): Remote<FieldDays> {
  return useDaysOf(useSession().user.id);
}

export function useRecord(): (action: FieldAction, particulars?: Particulars) => Promise<void> {
  const { user } = useSession();
  return (action, particulars) => recordAction(user.id, action, particulars);
}

/** Records a change to a job's checklists, materials or equipment. */
export function useTradeWrite(job: FieldJob): (write: TradeWrite) => Promise<void> {
  const record = useRecord();
  return (write) => record({ type: 'trade', write }, { job });
}
