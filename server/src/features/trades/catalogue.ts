import { builtIn } from '@aplomb/domain/trades/catalogue/index';
import type { JobTypeEntry, TradeEntry } from '@aplomb/domain/trades/trade';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Tenant } from '../../db/tenant';

export interface Catalogue {
  trades: Map<string, TradeEntry>;
  jobTypes: Map<string, JobTypeEntry>;
}

/** Entries by code. A firm's own stands in for the built-in one, and keeps its place. */
export function overlay<Entry extends { code: string }>(
  shipped: Entry[],
  own: Entry[],
): Map<string, Entry> {
  return new Map([...shipped, ...own].map((entry) => [entry.code, entry]));
}

export async function readCatalogue({ db }: Tenant): Promise<Catalogue> {
  const trades = db
    .selectFrom('trades')
    .select(['code', 'names', 'icon', 'color', 'skills', 'checklist', 'active'])
    .orderBy('code');
  const jobTypes = db
    .selectFrom('jobTypes')
    .select([
      'code',
      'trade',
      'names',
      'durationMin as minutes',
      'skills',
      'checklist',
      'checklistRequired as required',
      'materials',
      'phrases',
      'repeat',
      'archived',
    ])
    .orderBy('code');
  const own = await db
    .selectNoFrom([jsonArrayFrom(trades).as('trades'), jsonArrayFrom(jobTypes).as('jobTypes')])
    .executeTakeFirstOrThrow();
  return {
    trades: overlay(builtIn.trades, own.trades),
    // Keys inside JSON are not turned to camel case, hence the one-word names above.
    jobTypes: overlay(
      builtIn.jobTypes,
      own.jobTypes.map(({ minutes, required, ...rest }) => ({
        ...rest,
        durationMin: minutes,
        checklistRequired: required,
      })),
    ),
  };
}

export async function storeTrade({ db }: Tenant, trade: TradeEntry): Promise<void> {
  const row = { ...trade, skills: JSON.stringify(trade.skills) };
  await db
    .insertInto('trades')
    .values(row)
    .onConflict((conflict) => conflict.columns(['companyId', 'code']).doUpdateSet(row))
    .execute();
}

export async function storeJobType({ db }: Tenant, jobType: JobTypeEntry): Promise<void> {
  const row = { ...jobType, phrases: JSON.stringify(jobType.phrases) };
  await db
    .insertInto('jobTypes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['companyId', 'code']).doUpdateSet(row))
    .execute();
}

/** The catalogue for an edit. Edits take turns, so that two admins cannot claim one code. */
export async function holdCatalogue(tenant: Tenant): Promise<Catalogue> {
  await tenant.db.selectFrom('companies').select('id').forNoKeyUpdate().execute();
  return readCatalogue(tenant);
}

export function isOffered({ trades }: Catalogue, jobType: JobTypeEntry): boolean {
  return !jobType.archived && Boolean(trades.get(jobType.trade)?.active);
}
