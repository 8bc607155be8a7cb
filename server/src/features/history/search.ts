import { readingsOf } from '@aplomb/domain/history/search';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { isFound, lookUpWords } from '../../db/wordSearch';

const WEEK_MIN = 7 * 24 * 60;
const jobWords = { table: 'job_search', key: 'intervention_id' };

/** The condition on `interventions` for what was typed. */
export async function matching(
  { db, company, now }: Tenant,
  typed: string,
): Promise<RawBuilder<boolean>> {
  const findings = await lookUpWords(db, jobWords, readingsOf(typed, company.country));
  const byId = isFound('interventions.id', jobWords, findings);
  if (findings.ids) return byId;

  // The jobs to come head the list and have no report yet, so most searches must pass them all.
  // They are tested in one sweep, rather than looked up one by one.
  const current = sql`listed_at between ${addMinutes(now, -WEEK_MIN)} and ${addMinutes(now, 8 * WEEK_MIN)}`;
  return sql`case when ${current} then id in (
    select intervention_id from job_search where ${current} and words @@ ${findings.wanted}::tsquery
  ) else ${byId} end`;
}
