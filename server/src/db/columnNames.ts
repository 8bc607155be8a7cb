import { PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';
import type pg from 'pg';

// Columns are camelCase in the code and snake_case in the database. Kysely's plugin for that
// rebuilds every query node by node, and every row key by key.

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(name.replace(/[A-Z]/g, '_$&').toLowerCase());
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

type RowMaker = (cells: unknown[]) => object;

const rowMakers = new Map<string, RowMaker>();

function newRowMaker(columns: string[]): RowMaker {
  const keys = columns.map((name) => name.replace(/_./g, (pair) => pair.slice(1).toUpperCase()));
  const blank: Record<string, unknown> = Object.fromEntries(keys.map((key) => [key, null]));
  return (cells) => {
    const row = { ...blank };
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row;
  };
}

/** Turns a result's cells into rows with camelCase keys. */
export function rowMaker(fields: pg.FieldDef[]): RowMaker {
  const columns = fields.map(({ name }) => name);
  const heading = columns.join();
  const maker = rowMakers.get(heading) ?? newRowMaker(columns);
  rowMakers.set(heading, maker);
  return maker;
}
