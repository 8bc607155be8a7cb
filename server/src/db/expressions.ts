import { type RawBuilder, sql } from 'kysely';

/** `where('id', '=', anyOf(ids))`: unlike `in`, one statement serves any length, zero included. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}
