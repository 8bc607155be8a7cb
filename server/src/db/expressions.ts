import { type Compilable, type RawBuilder, sql } from 'kysely';

/** `where('id', '=', anyOf(ids))`: unlike `in`, one statement serves any length, zero included. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

/**
 * Several writes as one statement. All see the rows as they were before it, and foreign keys are
 * checked at its end, so their order is free. No two may touch the same row.
 */
export function together(...writes: Compilable[]): RawBuilder<unknown> {
  const named = writes.map((write, index) => sql`${sql.raw(`write${index}`)} as (${write})`);
  return sql`with ${sql.join(named)} select`;
}
