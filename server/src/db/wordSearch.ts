import { type RawBuilder, sql } from 'kysely';
import type { Db } from './connection';

const SAMPLE_SIZE = 200;
const COMMON_FROM = 4;
const MOST_GATHERED = 5000;

/** A table of `words`, and its column of ids. */
interface WordIndex {
  table: string;
  key: string;
}

/** Both in PostgreSQL's own spelling: a tsquery, and the matching ids if they are few. */
interface Findings {
  wanted: string;
  ids: string | null;
}

/**
 * Finds the rows with the beginning of each word of any one reading, or with the `exact` word.
 * Rare words are gathered from the index. Common ones are left to be tested row by row, which
 * fills a page long before the index has listed them all.
 */
export async function lookUpWords(
  db: Db,
  { table, key }: WordIndex,
  readings: string[][],
  exact?: string,
): Promise<Findings> {
  const nothing = { wanted: '', ids: '{}' };
  if (readings.length === 0) return nothing;
  const queries = readings.map((words) => sql`search_query(${words.join(' ')})`);
  if (exact) queries.push(sql`quote_literal(${exact}::text)::tsquery`);

  // Ids are random, so the first few make a fair sample.
  const { rows } = await sql<Findings>`
    with typed as materialized (select ${sql.join(queries, sql` || `)} as wanted)
    select wanted::text, case when (
      select count(*) < ${sql.lit(COMMON_FROM)}
      from (
        select words from ${sql.table(table)} order by ${sql.ref(key)} limit ${sql.lit(SAMPLE_SIZE)}
      ) as sample
      where words @@ wanted
    ) then ids_matching(${table}, ${key}, wanted, ${sql.lit(MOST_GATHERED)})::text end as ids
    from typed`.execute(db);
  return rows[0] ?? nothing;
}

/** The condition that `column`, of the table that the index describes, is among the findings. */
export function isFound(
  column: string,
  { table, key }: WordIndex,
  { wanted, ids }: Findings,
): RawBuilder<boolean> {
  const id = sql.ref(column);
  return ids
    ? sql`${id} = any((select ${ids}::uuid[])::uuid[])`
    : sql`(select words @@ ${wanted}::tsquery from ${sql.table(table)} where ${sql.ref(key)} = ${id})`;
}
