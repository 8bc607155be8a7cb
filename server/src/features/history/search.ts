import { readingsOf } from '@aplomb/domain/history/search';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { isFound, lookUpWords } from '../../db/wordSearch';

const WEEK_MIN = 7 * 24 * 60;
const jobWords = { table: 'job_search', key: 'intervention_id', rank: 'listed_at' };

/** Conditions on `interventions`. */
interface Matches {
  all: RawBuilder<boolean>;
  /** The newest of many matches, which often fill a page without the others being read. */
  newest?: RawBuilder<boolean>;
}

export async function matching(
  { db, company, now }: Tenant,
  typed?: string,
  newestCount = Infinity,
): Promise<Matches> {
  if (!typed) return { all: sql`true` };
  const { wanted, ids } = await lookUpWords(db, jobWords, readingsOf(typed, company.country));
  const all = isFound('interventions.id', jobWords, { wanted, ids });
  if (ids && ids.length <= newestCount) return { all };
  if (ids)
    return {
      all,
      newest: isFound('interventions.id', jobWords, { wanted, ids: ids.slice(0, newestCount) }),
    };

  // The jobs to come head the list and have no report yet, so most searches must pass them all.
  // They are tested in one sweep, rather than looked up one by one.
  const current = sql`listed_at between ${addMinutes(now, -WEEK_MIN)} and ${addMinutes(now, 8 * WEEK_MIN)}`;
  const swept = sql`select intervention_id from job_search where ${current} and words @@ ${wanted}::tsquery`;
  return { all: sql`case when ${current} then id in (${swept}) else ${all} end` };
}
