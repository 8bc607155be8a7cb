import { readingsOf } from '@aplomb/domain/history/search';
import type { RawBuilder } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { isFound, lookUpWords } from '../../db/wordSearch';

const jobWords = { table: 'job_search', key: 'intervention_id' };

/** The condition on `interventions` for what was typed. */
export async function matching(
  { db, company }: Tenant,
  typed: string,
): Promise<RawBuilder<boolean>> {
  const findings = await lookUpWords(db, jobWords, readingsOf(typed, company.country));
  return isFound('interventions.id', jobWords, findings);
}
