import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import type { ListedJob, Selection } from '@aplomb/domain/history/selection';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import { useState } from 'react';
import { type RemoteList, useRemote, useRemoteList } from '@/api/queries';
import { useNow } from '@/context/useNow';
import { useAddressState } from '@/controllers/shared/useAddressState';
import { useFormats } from '@/i18n/useFormats';
import { type Period, periodNames, periods } from './periods';
import { type Search, useSearch } from './useSearch';

const plainFilters = [
  'type',
  'technicianId',
  'customerId',
  'status',
  'priority',
  'outcome',
  'nonCompliant',
  'toInvoice',
] as const;
const filterNames = [...plainFilters, 'period', 'from', 'to'] as const;
export type Filters = Partial<Record<(typeof filterNames)[number], string>>;

/** Whose history it is, on a page of their own. */
export type Subject = Pick<Selection, 'customerId' | 'siteId' | 'technicianId' | 'equipmentId'>;

export interface History {
  subject: Subject;
  search: Search;
  filters: Filters;
  filter(changes: Filters): void;
  /** Null when nothing narrows the list. */
  clear: (() => void) | null;
  period: Period;
  selection: Selection;
  list: RemoteList<ListedJob>;
  /** The list stops at today, and there are jobs beyond. */
  hidesComing: boolean;
  selectedId: string | undefined;
  select(id: string): void;
}

export function useHistory(subject: Subject = {}): History {
  const [address, setAddress] = useAddressState<keyof Filters | 'job' | 'q'>();
  const search = useSearch();
  const today = dayOf(useNow(), useFormats().zone);
  const { from, to } = address;

  // Browsing starts from today, while a search also finds what is still to come.
  const period = periodNames.find((name) => name === address.period) ?? (search.q ? 'all' : 'past');
  const chosen = Object.fromEntries(plainFilters.map((name) => [name, address[name] || undefined]));
  const anyDate = { ...chosen, ...subject, q: search.q };
  const selection = { ...anyDate, ...(from || to ? { from, to } : periods[period](today)) };
  const list = useRemoteList(historyEndpoints.list, selection);
  const stopsToday = period === 'past' && !from && !to;
  const coming = useRemote(
    historyEndpoints.list,
    stopsToday ? { ...anyDate, from: addDays(today, 1), limit: 1 } : null,
  );

  // A newer job may arrive at any moment: the one being read keeps the panel while it is listed.
  const [opened, setOpened] = useState<{ id?: string; of?: string }>({});
  const listKey = JSON.stringify(selection);
  const stillListed = opened.of === listKey && list.data?.some(({ id }) => id === opened.id);
  const firstId = list.data?.[0]?.id;
  if (!stillListed && firstId && !list.outdated) setOpened({ id: firstId, of: listKey });

  const narrowed = Boolean(search.q) || filterNames.some((name) => address[name]);
  const cleared = Object.fromEntries([...filterNames, 'q', 'job'].map((name) => [name, undefined]));
  return {
    subject,
    search,
    filters: address,
    filter: (changes) => setAddress({ ...changes, job: undefined }),
    clear: narrowed ? () => setAddress(cleared) : null,
    period,
    selection,
    list,
    hidesComing: Boolean(coming.data?.items.length),
    selectedId: address.job ?? (stillListed ? opened.id : firstId),
    select: (job) => setAddress({ job }),
  };
}
