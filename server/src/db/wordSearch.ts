import { sql } from 'kysely';
import type { Db } from './connection';

const SAMPLE_SIZE = 200;
const COMMON_FROM = 4;
const MOST_GATHERED = 5000;

/** A table of `words`, its column of ids, and the function that reads its index. */
interface WordIndex {
  table: string;
  key: string;
  gather: string;
}

/** Both in PostgreSQL's own spelling: a tsquery, and the matching ids if they are few. */
interface Findings {
  wanted: string;
  ids: string | null;
}

/**
 * Rare words are gathered from the index. Common ones are left to be tested row by row, which
 * fills a page long before the index has listed them all.
 */
export async function lookUpWords(
  db: Db,
  { table, key, gather }: WordIndex,
  readings: string[][],
): Promise<Findings> {
  const nothing = { wanted: '', ids: '{}' };
  if (readings.length === 0) return nothing;
  const queries = readings.map((words) => sql`search_query(${words.join(' ')})`);

  // Ids are random, so the first few make a fair sample.
  const { rows } = await sql<Findings>`
    with typed as materialized (select ${sql.join(queries, sql` || `)} as wanted)
    select wanted::text, case when (
      select count(*) < ${sql.lit(COMMON_FROM)}
      from (
        select words from ${sql.table(table)} order by ${sql.ref(key)} limit ${sql.lit(SAMPLE_SIZE)}
      ) as sample
      where words @@ wanted
    ) then ${sql.id(gather)}(wanted, ${sql.lit(MOST_GATHERED)})::text end as ids
    from typed`.execute(db);
  return rows[0] ?? nothing;
}
