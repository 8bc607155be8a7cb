import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';

const folder = new URL('./migrations/', import.meta.url);

async function applyPending(client: pg.PoolClient): Promise<void> {
  await client.query('create table if not exists migrations (name text primary key)');
  const { rows } = await client.query<{ name: string }>('select name from migrations');
  const applied = new Set(rows.map(({ name }) => name));
  for (const name of (await readdir(folder)).sort()) {
    if (applied.has(name)) continue;
    await client.query(await readFile(new URL(name, folder), 'utf8'));
    await client.query('insert into migrations values ($1)', [name]);
  }
}

// Roles and grants are not part of a backup, so they are set at every start, not by a migration.
// Only tables under row-level security are granted: one that lacks it is out of a request's reach.
const grantTenantAccess = `do $$
declare
  tenant text := current_setting('app.tenant_role');
  target text;
begin
  if not exists (select from pg_roles where rolname = tenant) then
    begin
      execute format('create role %I nologin', tenant);
      execute format('grant %I to session_user', tenant);
    exception when unique_violation or duplicate_object then
      null; -- Another database of the same server has just created it.
    end;
  end if;
  for target in select oid::regclass from pg_class where relrowsecurity
    and relnamespace = 'public'::regnamespace and not has_table_privilege(tenant, oid, 'select')
  loop
    execute format('grant select, insert, update, delete on %s to %I', target, tenant);
  end loop;
  for target in select oid::regprocedure from pg_proc where prosecdef
    and pronamespace = 'public'::regnamespace
  loop
    execute format('revoke all on function %s from public', target);
    execute format('grant execute on function %s to %I', target, tenant);
  end loop;
end $$`;

export async function migrate(pool: pg.Pool): Promise<{ tenantRole: string }> {
  const client = await pool.connect();
  try {
    // Copies that start together take turns; the lock ends with this connection.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const { rows } = await client.query<{ login: string }>('select session_user as login');
    const tenantRole = `${rows[0]?.login.replace(/\W/g, '_')}_aplomb_tenant`;

    await client.query('begin');
    await applyPending(client);
    await client.query(`select set_config('app.tenant_role', $1, true)`, [tenantRole]);
    await client.query(grantTenantAccess);
    await client.query('commit');
    return { tenantRole };
  } finally {
    client.release(true);
  }
}
