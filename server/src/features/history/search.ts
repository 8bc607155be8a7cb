import { readingsOf } from '@aplomb/domain/history/search';
import { type RawBuilder, sql } from 'kysely';
import type { Tenant } from '../../db/tenant';

const SAMPLE_SIZE = 200;
const COMMON_FROM = 4;
const MOST_GATHERED = 5000;

/**
 * The condition on `interventions` for what was typed. Rare words are gathered from the index.
 * Common ones are tested job by job, which fills a page long before the index has listed them all.
 */
export async function matching(
  { db, company }: Tenant,
  typed: string,
): Promise<RawBuilder<boolean>> {
  const readings = readingsOf(typed, company.country).map(
    (words) => sql`search_query(${words.join(' ')})`,
  );
  if (readings.length === 0) return sql`false`;

  // Ids are random, so the first few make a fair sample.
  const { rows } = await sql<{ wanted: string; ids: string | null }>`
    with typed as materialized (select ${sql.join(readings, sql` || `)} as wanted)
    select wanted::text, case when (
      select count(*) < ${sql.lit(COMMON_FROM)}
      from (select words from job_search order by intervention_id limit ${sql.lit(SAMPLE_SIZE)}) as sample
      where words @@ wanted
    ) then jobs_matching(wanted, ${sql.lit(MOST_GATHERED)})::text end as ids
    from typed`.execute(db);
  const { wanted, ids } = rows[0] ?? {};
  return ids
    ? sql`interventions.id = any((select ${ids}::uuid[])::uuid[])`
    : sql`(select words @@ ${wanted}::tsquery from job_search where intervention_id = interventions.id)`;
}
