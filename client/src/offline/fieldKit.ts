import { fieldEndpoints } from '@aplomb/domain/field/endpoints';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call } from '@/api/http';
import { keyOf, queryClient } from '@/api/queries';
import { carryOver, onShelfChange, shelfOf } from '@/device/shelf';
import { courierFor } from './courier';
import { dropDrafts } from './drafts';
import { type HeldDays, spentEntries } from './entry';
import { Outbox } from './outbox';
import { createSender } from './sender';

/** All that one person needs to work with no signal. */
export interface FieldKit {
  outbox: Outbox;
  /** Never fails: what did not go stays in the outbox for the next time. */
  send(): Promise<void>;
  daysQuery: UseQueryOptions<HeldDays>;
  heldDays(): HeldDays | undefined;
}

function createKit(userId: string): FieldKit {
  const outbox = new Outbox(shelfOf(userId));
  onShelfChange(() => void outbox.reload());
  carryOver(userId, outbox);
  const sendAll = createSender(outbox, courierFor(userId));
  const queryKey = [...keyOf(fieldEndpoints.days), userId];
  const heldDays = (): HeldDays | undefined => queryClient.getQueryData(queryKey);

  const fetchDays = async ({ signal }: { signal: AbortSignal }): Promise<HeldDays> => {
    await outbox.reload();
    const delivered = outbox.entries.filter((entry) => entry.delivered);
    // Parsed, so that a captive portal's page never takes the place of the day.
    const days = fieldEndpoints.days.output.parse(await call(fieldEndpoints.days, {}, { signal }));
    const spent = spentEntries(delivered, heldDays(), days).map(({ id }) => id);
    await outbox.remove(({ id }) => spent.includes(id));
    // An erased customer's job leaves the days, and what was half typed must go with it.
    const isGone = (jobId: string | null): boolean =>
      jobId !== null && !days.jobs.some(({ id }) => id === jobId);
    dropDrafts((draft) => draft.userId === userId && isGone(draft.jobId));
    return { ...days, includes: delivered.map(({ id }) => id) };
  };

  const send = async (): Promise<void> => {
    await sendAll().catch(() => outbox.state.setState({ stalled: true }));
    const behind = outbox.entries.some(
      ({ id, delivered }) => delivered && !heldDays()?.includes.includes(id),
    );
    if (behind) void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  };

  const meta = { follows: fieldEndpoints.days.follows };
  return { outbox, send, heldDays, daysQuery: { queryKey, queryFn: fetchDays, meta } };
}

const kits = new Map<string, FieldKit>();

export function fieldKitOf(userId: string): FieldKit {
  const kit = kits.get(userId) ?? createKit(userId);
  kits.set(userId, kit);
  return kit;
}
