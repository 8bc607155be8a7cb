import { Kysely, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { rowMaker, SnakeCaseDialect } from './columnNames';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const MAX_PREPARED = 1000;
const MAX_PREPARED_PARAMETERS = 60;
const statementNames = new Map<string, string>();
const builders = new WeakMap<pg.PoolClient, Db>();

// Under row-level security, planning a join costs more than running it; a name keeps the plan.
function statementName(text: string, values: unknown[]): string | undefined {
  const worthKeeping =
    values.length <= MAX_PREPARED_PARAMETERS && statementNames.size < MAX_PREPARED;
  if (worthKeeping && !statementNames.has(text))
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

async function run(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<pg.QueryResult> {
  const name = statementName(text, values);
  const { command, rowCount, oid, fields, rows } = await client.query({
    text,
    values,
    name,
    rowMode: 'array',
  });
  // Taken out, since pg's result lingers until a full collection, and every row read would with it.
  return { command, rowCount, oid, fields, rows: rows.splice(0).map(rowMaker(fields)) };
}

/** A query builder that stays on one connection, and so inside its transaction. */
export function builderOn(client: pg.PoolClient): Db {
  const known = builders.get(client);
  if (known) return known;

  const held = {
    query: (text: string, values: unknown[]) => run(client, text, values),
    release: () => undefined,
  } as unknown as PostgresPoolClient;
  const builder = new Kysely<Tables>({
    dialect: new SnakeCaseDialect({
      pool: { connect: async () => held, end: async () => undefined },
    }),
  });
  builders.set(client, builder);
  return builder;
}
