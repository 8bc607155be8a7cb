import { found } from '@aplomb/domain/api/problem';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from './connection';

/** A table of `words`, and its column of ids. */
interface WordIndex {
  table: string;
  key: string;
  /** The column that ids come back by, highest first. */
  rank?: string;
}

/** A tsquery, and the matching ids if they are few. */
interface Findings {
  wanted: string;
  ids: string[] | null;
}

/**
 * Finds the rows with the beginning of each word of any one reading, or with the `exact` word.
 * Rare words are gathered from the index. Common ones are left to be tested row by row, which
 * fills a page long before the index has listed them all.
 */
export async function lookUpWords(
  db: Db,
  { table, key, rank = key }: WordIndex,
  readings: string[][],
  exact?: string,
): Promise<Findings> {
  const phrases = readings.map((words) => words.join(' '));
  const { rows } = await sql<Findings>`
    select wanted::text, to_json(ids) as ids
    from look_up_words(${table}, ${key}, ${rank}, ${phrases}, ${exact ?? null})`.execute(db);
  return found(rows[0]);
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
