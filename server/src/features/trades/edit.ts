import type { Received } from '@aplomb/domain/api/endpoint';
import { found } from '@aplomb/domain/api/problem';
import type { tradeEndpoints } from '@aplomb/domain/trades/endpoints';
import { known, tradeProblems } from '@aplomb/domain/trades/problems';
import type { JobType, JobTypeEntry, Trade, TradeEntry } from '@aplomb/domain/trades/trade';
import type { Tenant } from '../../db/tenant';
import { latestTemplates } from '../checklists/templates';
import { readPrices } from '../materials/priceList';
import { type Catalogue, holdCatalogue, storeJobType, storeTrade } from './catalogue';
import { named, presentTrade } from './list';
import { checkSkills, skillsOf } from './skills';

type Input<Name extends keyof typeof tradeEndpoints> = Received<(typeof tradeEndpoints)[Name]>;

async function saveTrade(tenant: Tenant, catalogue: Catalogue, given: TradeEntry): Promise<Trade> {
  const { code, names } = given;
  const trade = { ...given, skills: given.skills.length > 0 ? given.skills : [{ code, names }] };
  const others = [...catalogue.trades.values()].filter((other) => other.code !== code);
  if (![trade, ...others].some(({ active }) => active)) throw tradeProblems.lastTrade();
  if (trade.checklist) known(await latestTemplates(tenant), trade.checklist, 'checklist');
  await checkSkills(tenant, catalogue, trade);
  await storeTrade(tenant, trade);
  return presentTrade(trade, [...catalogue.jobTypes.values()], tenant.language);
}

export async function createTrade(tenant: Tenant, input: Input<'create'>): Promise<Trade> {
  const catalogue = await holdCatalogue(tenant);
  if (catalogue.trades.has(input.code)) throw tradeProblems.codeTaken();
  return saveTrade(tenant, catalogue, { skills: [], checklist: null, active: true, ...input });
}

export async function updateTrade(tenant: Tenant, changes: Input<'update'>): Promise<Trade> {
  const catalogue = await holdCatalogue(tenant);
  return saveTrade(tenant, catalogue, { ...found(catalogue.trades.get(changes.code)), ...changes });
}

/** Switches off the trades that a new firm does not do. */
export async function keepOnlyTrades(tenant: Tenant, codes: string[]): Promise<void> {
  const { trades } = await holdCatalogue(tenant);
  for (const code of codes) known(trades, code, 'company.trades');
  for (const trade of trades.values())
    if (!codes.includes(trade.code)) await storeTrade(tenant, { ...trade, active: false });
}

async function saveJobType(
  tenant: Tenant,
  catalogue: Catalogue,
  jobType: JobTypeEntry,
): Promise<JobType> {
  const skills = skillsOf([...catalogue.trades.values()]);
  const prices = await readPrices(tenant);
  known(catalogue.trades, jobType.trade, 'trade');
  for (const code of jobType.skills) known(skills, code, 'skills');
  for (const code of jobType.materials) known(prices, code, 'materials');
  if (jobType.checklist) known(await latestTemplates(tenant), jobType.checklist, 'checklist');
  await storeJobType(tenant, jobType);
  return named(jobType, tenant.language);
}

export async function createJobType(
  tenant: Tenant,
  input: Input<'createJobType'>,
): Promise<JobType> {
  const catalogue = await holdCatalogue(tenant);
  if (catalogue.jobTypes.has(input.code)) throw tradeProblems.codeTaken();
  return saveJobType(tenant, catalogue, {
    skills: [],
    checklist: null,
    checklistRequired: false,
    materials: [],
    phrases: [],
    repeat: null,
    archived: false,
    ...input,
  });
}

export async function updateJobType(
  tenant: Tenant,
  changes: Input<'updateJobType'>,
): Promise<JobType> {
  const catalogue = await holdCatalogue(tenant);
  return saveJobType(tenant, catalogue, {
    ...found(catalogue.jobTypes.get(changes.code)),
    ...changes,
  });
}
