import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const socketFolders = ['/var/run/postgresql', '/tmp'];

/** DATABASE_URL, or the local server as the current system user. */
function serverAddress(): URL {
  if (process.env.DATABASE_URL) return new URL(process.env.DATABASE_URL);
  const host = socketFolders.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`)) ?? 'localhost';
  return new URL(`postgres://${userInfo().username}@${encodeURIComponent(host)}/postgres`);
}

const advice = `Set DATABASE_URL to a PostgreSQL login that may create databases and roles, for example:
  DATABASE_URL=postgres://aplomb:secret@localhost:5432/postgres`;

export async function onServer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  try {
    const client = new pg.Client({
      connectionString: serverAddress().href,
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    return await client.query(statement, values).finally(() => client.end());
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`PostgreSQL cannot be used: ${message || code}.\n${advice}`);
  }
}

/** Ends the process with one plain message unless the login can do what development needs. */
export async function requireDatabaseServer(): Promise<void> {
  const refusal = await onServer(
    'select from pg_roles where rolname = current_user and (rolsuper or rolcreatedb and rolcreaterole)',
  ).then(
    ({ rowCount }) => (rowCount ? null : `This PostgreSQL login lacks rights.\n${advice}`),
    (error: Error) => error.message,
  );
  if (!refusal) return;
  console.error(refusal);
  process.exit(1);
}

/** Creates the database if it is missing, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await onServer('select from pg_database where datname = $1', [name]);
  if (!rowCount)
    await onServer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  return Object.assign(serverAddress(), { pathname: `/${name}` }).href;
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
