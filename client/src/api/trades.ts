import { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import { priceEndpoints } from '@aplomb/domain/materials/endpoints';
import type { Localized } from '@aplomb/domain/text/localized';
import { tradeEndpoints } from '@aplomb/domain/trades/endpoints';
import type { JobType, Trade } from '@aplomb/domain/trades/trade';
import type { Option } from '@/components/shared/Options';
import { useFormats } from '@/i18n/useFormats';
import { useQuery } from '@tanstack/react-query';
import { queryOf, type Remote } from './queries';

// Every calendar block asks for its trade, so the list must not go stale between two of them.
const tradesQuery = { ...queryOf(tradeEndpoints.list, { all: true }), staleTime: 5 * 60_000 };

/** What the field panels read besides the job. Fetch and keep these for use offline. */
export const fieldCatalogueQueries = [
  tradesQuery,
  queryOf(priceEndpoints.parts, {}),
  queryOf(checklistEndpoints.instruments, {}),
] as const;

export interface Trades {
  /** Every trade, with those switched off and the archived job types. */
  remote: Remote<Trade[]>;
  /** What can be chosen for a new job. Empty while loading. */
  active: Trade[];
  trade(code: string): Trade | undefined;
  jobType(code: string): JobType | undefined;
  /** A job's job types. One that names none may be any of its trade's. */
  jobTypesOf(job: { type: string; jobTypes: string[] }): JobType[];
  tradeName(code: string): string;
  jobTypeName(code: string): string;
  skillName(code: string): string;
  tradeOptions: Option[];
  skillOptions: Option[];
}

export function useTrade(code: string): Trade | undefined {
  return useQuery(tradesQuery).data?.items.find((trade) => trade.code === code);
}

function byCode<Entry extends { code: string }>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.code, entry]));
}

export function useTrades(): Trades {
  const { say } = useFormats();
  const { data, error, refetch } = useQuery(tradesQuery);
  const all = data?.items ?? [];
  const trades = byCode(all);
  const jobTypes = byCode(all.flatMap((trade) => trade.jobTypes));
  const skills = byCode(all.flatMap((trade) => trade.skills));
  const active = all
    .filter((trade) => trade.active)
    .map((trade) => ({ ...trade, jobTypes: trade.jobTypes.filter(({ archived }) => !archived) }));
  const skillsInUse = new Set(
    active.flatMap((trade) => [
      ...trade.skills.filter(({ archived }) => !archived).map(({ code }) => code),
      ...trade.jobTypes.flatMap((jobType) => jobType.skills),
    ]),
  );

  const nameIn =
    (entries: Map<string, { names: Localized }>) =>
    (code: string): string => {
      const entry = entries.get(code);
      if (entry) return say(entry.names);
      // A program may give a skill of its own, which then has no other name.
      return data ? code : '';
    };
  return {
    remote: { data: data?.items, error, refetch },
    active,
    trade: (code) => trades.get(code),
    jobType: (code) => jobTypes.get(code),
    jobTypesOf: (job) =>
      job.jobTypes.length > 0
        ? job.jobTypes.flatMap((code) => jobTypes.get(code) ?? [])
        : (active.find(({ code }) => code === job.type)?.jobTypes ?? []),
    tradeName: nameIn(trades),
    jobTypeName: nameIn(jobTypes),
    skillName: nameIn(skills),
    tradeOptions: active.map(({ code, names }) => ({ value: code, label: say(names) })),
    skillOptions: [...skillsInUse].map((code) => ({ value: code, label: nameIn(skills)(code) })),
  };
}
