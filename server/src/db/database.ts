import pg from 'pg';
import type { Logger } from 'pino';
import { migrate } from './migrate';

export interface Database {
  /** Connections in the tenant role: outside a company's transaction they see no row. */
  tenants: pg.Pool;
  /** The login's own connections, for what belongs to no company: queue, limits and addresses. */
  shared: pg.Pool;
  close(): Promise<void>;
}

/** Without these, a connection that a firewall drops in silence would be waited on for hours. */
export const connectionChecks: pg.ClientConfig = {
  connectionTimeoutMillis: 20_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 60_000,
};

const IDLE_MS = 10 * 60_000;
// Compiling a query, or starting workers for it, takes longer than nearly any of ours.
const OPTIONS = '-c timezone=UTC -c datestyle=ISO -c jit=off -c max_parallel_workers_per_gather=0';

/** From `2027-01-07 14:05:00.12+00`. Going through a Date takes a tenth of a list's time. */
function isoInstant(utc: string): string {
  const milliseconds = utc.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${utc.slice(0, 10)}T${utc.slice(11, 19)}.${milliseconds}Z`;
}

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (day) => day);
types.setTypeParser(builtins.TIMESTAMPTZ, isoInstant);
types.setTypeParser(builtins.INT8, Number);

function openPool(url: string, log: Logger, role?: string): pg.Pool {
  // pg would let the address's own options replace ours, and with them the role.
  const [given = ''] = /(?<=[?&])options=[^&]*/.exec(url) ?? [];
  const theirs = new URLSearchParams(given).get('options') ?? '';
  const pool = new pg.Pool({
    connectionString: url.replace(given, ''),
    types,
    // Queries that are asked for together leave together, without waiting for each other's answers.
    pipeline: Boolean(role),
    options: `${theirs} ${OPTIONS} ${role ? `-c role=${role}` : ''}`,
    // A connection's plans end with it, so it outlasts the pauses of a small office.
    idleTimeoutMillis: IDLE_MS,
    ...connectionChecks,
  });
  // An unheard error event would end the process; the query that was running fails by itself.
  const report = (error: Error): void =>
    log.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

/** Connects and brings the schema up to date. */
export async function openDatabase(url: string, log: Logger): Promise<Database> {
  const shared = openPool(url, log);
  const { tenantRole } = await migrate(shared);
  const tenants = openPool(url, log, tenantRole);
  return {
    tenants,
    shared,
    close: async () => {
      await Promise.all([tenants.end(), shared.end()]);
    },
  };
}
