import type { Page } from '@aplomb/domain/api/paging';
import type { Language, Localized } from '@aplomb/domain/text/localized';
import type { JobTypeEntry, Trade, TradeEntry } from '@aplomb/domain/trades/trade';
import { wholeList } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { readCatalogue } from './catalogue';

export function named<Entry extends { names: Localized }>(
  entry: Entry,
  language: Language,
): Entry & { name: string } {
  return { ...entry, name: entry.names[language] };
}

export function presentTrade(
  trade: TradeEntry,
  jobTypes: JobTypeEntry[],
  language: Language,
): Trade {
  return {
    ...named(trade, language),
    skills: trade.skills.map((skill) => named(skill, language)),
    jobTypes: jobTypes
      .filter((jobType) => jobType.trade === trade.code)
      .map((jobType) => named(jobType, language)),
  };
}

export async function listTrades(tenant: Tenant, { all }: { all?: boolean }): Promise<Page<Trade>> {
  const catalogue = await readCatalogue(tenant);
  const jobTypes = [...catalogue.jobTypes.values()].filter(({ archived }) => all || !archived);
  const trades = [...catalogue.trades.values()].filter(({ active }) => all || active);
  return wholeList(trades.map((trade) => presentTrade(trade, jobTypes, tenant.language)));
}
