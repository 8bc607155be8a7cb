import { readingsOf } from '@aplomb/domain/history/search';
import { type RawBuilder, sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { lookUpWords } from '../../db/wordSearch';

const jobWords = { table: 'job_search', key: 'intervention_id', gather: 'jobs_matching' };

/** The condition on `interventions` for what was typed. */
export async function matching(
  { db, company }: Tenant,
  typed: string,
): Promise<RawBuilder<boolean>> {
  const { wanted, ids } = await lookUpWords(db, jobWords, readingsOf(typed, company.country));
  return ids
    ? sql`interventions.id = any((select ${ids}::uuid[])::uuid[])`
    : sql`(select words @@ ${wanted}::tsquery from job_search where intervention_id = interventions.id)`;
}
