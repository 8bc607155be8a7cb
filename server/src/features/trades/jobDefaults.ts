import type { NewIntervention } from '@aplomb/domain/interventions/intervention';
import { combineJobTypes } from '@aplomb/domain/trades/combine';
import { known, tradeProblems } from '@aplomb/domain/trades/problems';
import type { JobTypeEntry, TradeEntry } from '@aplomb/domain/trades/trade';
import type { Tenant } from '../../db/tenant';
import type { EventListener } from '../interventions/events';
import { readCatalogue } from './catalogue';

async function entriesOf(
  tenant: Tenant,
  job: Pick<NewIntervention, 'type' | 'jobTypes'>,
): Promise<{ trade: TradeEntry; jobTypes: JobTypeEntry[] }> {
  const catalogue = await readCatalogue(tenant);
  return {
    trade: known(catalogue.trades, job.type, 'type'),
    jobTypes: [...new Set(job.jobTypes)].map((code) => known(catalogue.jobTypes, code, 'jobTypes')),
  };
}

/** Fills in what a new job leaves out. */
export async function withTradeDefaults(
  tenant: Tenant,
  job: NewIntervention,
): Promise<NewIntervention & { title: string }> {
  const { trade, jobTypes } = await entriesOf(tenant, job);
  // Work that was begun can always be followed up, even in a trade that the firm has since dropped.
  if (!job.followsId) {
    if (!trade.active) throw tradeProblems.outOfUse('type');
    if (jobTypes.some(({ archived }) => archived)) throw tradeProblems.outOfUse('jobTypes');
  }
  const usual = combineJobTypes(trade, jobTypes, tenant.company.language);
  return {
    ...job,
    jobTypes: jobTypes.map(({ code }) => code),
    title: job.title || usual.title,
    requiredSkills: job.requiredSkills ?? usual.requiredSkills,
    durationMin: job.durationMin ?? usual.durationMin,
  };
}

export function changesTrades({ fields }: { fields: string[] }): boolean {
  return fields.includes('type') || fields.includes('jobTypes');
}

export const checkChangedTrades: EventListener = async (tenant, job, event) => {
  if (event.type === 'changed' && changesTrades(event.facts)) await entriesOf(tenant, job);
};
