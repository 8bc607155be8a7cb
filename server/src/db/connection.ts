import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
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

/** A query builder that stays on one connection, and so inside its transaction. */
export function builderOn(client: pg.PoolClient): Db {
  const known = builders.get(client);
  if (known) return known;

  const held = {
    query: (text: string, values: unknown[]) =>
      client.query({ text, values, name: statementName(text, values) }),
    release: () => undefined,
  } as unknown as PostgresPoolClient;
  const builder = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: async () => held, end: async () => undefined },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  builders.set(client, builder);
  return builder;
}
