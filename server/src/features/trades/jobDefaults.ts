import { isDeepStrictEqual } from 'node:util';
import type { Intervention, NewIntervention } from '@aplomb/domain/interventions/intervention';
import type { Language } from '@aplomb/domain/text/localized';
import { afterChangeOfWork, combineJobTypes, translatedTitle } from '@aplomb/domain/trades/combine';
import { known, tradeProblems } from '@aplomb/domain/trades/problems';
import type { JobTypeEntry, TradeEntry } from '@aplomb/domain/trades/trade';
import type { Tenant } from '../../db/tenant';
import { type Catalogue, readCatalogue } from './catalogue';

function entriesOf(
  catalogue: Catalogue,
  job: Pick<NewIntervention, 'type' | 'jobTypes'>,
): { trade: TradeEntry; jobTypes: JobTypeEntry[] } {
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
  const { trade, jobTypes } = entriesOf(await readCatalogue(tenant), job);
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

/** Fills in what a change of work brings, where the edit does not set it. */
export async function withTradeChanges(
  tenant: Tenant,
  job: Intervention,
  changes: Partial<NewIntervention>,
): Promise<Partial<NewIntervention>> {
  const { type = job.type, jobTypes: codes = job.jobTypes } = changes;
  if (type === job.type && isDeepStrictEqual(codes, job.jobTypes)) return changes;

  const catalogue = await readCatalogue(tenant);
  const { trade, jobTypes } = entriesOf(catalogue, { type, jobTypes: codes });
  if (type !== job.type && !trade.active) throw tradeProblems.outOfUse('type');
  if (jobTypes.some(({ code, archived }) => archived && !job.jobTypes.includes(code)))
    throw tradeProblems.outOfUse('jobTypes');

  const former = entriesOf(catalogue, job);
  const usual = afterChangeOfWork(job, former, { trade, jobTypes }, tenant.company.language);
  return {
    ...usual,
    ...changes,
    jobTypes: jobTypes.map(({ code }) => code),
    title: changes.title || usual.title,
  };
}

export function titleIn(catalogue: Catalogue, job: Intervention, language: Language): string {
  const { trade, jobTypes } = entriesOf(catalogue, job);
  return translatedTitle(job.title, trade, jobTypes, language);
}
