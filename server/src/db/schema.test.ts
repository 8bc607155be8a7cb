import { fieldNames } from '@aplomb/domain/audit/fieldNames';
import { entityNames } from '@aplomb/domain/audit/names';
import { expect, test } from 'vitest';
import { createFirm } from '../../../test/support/firm';
import { serverForSuite } from '../../../test/support/suite';
import { openDatabase } from './database';

const server = await serverForSuite();
const { shared, tenants } = server.services.database;
const rowsOf = async (query) => (await shared.query(query)).rows;

const tables = await rowsOf(`
  select relname as name, relrowsecurity as secured,
    exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'company_id') as "ofCompany",
    (select encode(tgargs, 'escape') from pg_trigger where tgrelid = pg_class.oid and tgname = 'audit') as audit,
    array(select attname::text from pg_attribute where attrelid = pg_class.oid and attnum > 0) as columns
  from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'v', 'm') order by 1`);
const namesOf = (matches) => tables.filter(matches).map(({ name }) => name);

test('every table but the shared ones belongs to a company, under row-level security', () => {
  expect(namesOf(({ ofCompany, secured }) => !ofCompany || !secured)).toEqual([
    'busy_workers',
    'migrations',
    'rate_limits',
    'streets',
  ]);
});

test('every foreign key includes the company', async () => {
  const keys = await rowsOf(
    `select pg_get_constraintdef(oid) as key from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  expect(keys.length).toBeGreaterThan(30);
  expect(keys.filter(({ key }) => !key.startsWith('FOREIGN KEY (company_id'))).toEqual([]);
});

test('the rows of a customer, a site or a job are found by an index, in every table', async () => {
  const unindexed = await rowsOf(`
    select relname, attname from pg_class join pg_attribute on attrelid = pg_class.oid
    where relrowsecurity and attname in ('customer_id', 'site_id', 'intervention_id') and not exists (
      select from pg_index where indrelid = attrelid and indkey[1] = attnum
        and coalesce(pg_get_expr(indpred, indrelid) = format('(%s IS NOT NULL)', attname), true)
    )`);
  expect(unindexed).toEqual([]);
});

test('outside a company’s transaction, a request’s connection sees nothing', async () => {
  await createFirm(server);
  expect((await tenants.query('select from users')).rowCount).toBe(0);
  await expect(tenants.query('select from rate_limits')).rejects.toThrow('permission denied');
});

test('options in the database’s address add to ours, and leave the companies guarded', async () => {
  await createFirm(server);
  const address = new URL(server.services.settings.DATABASE_URL);
  address.searchParams.set('options', '-c lock_timeout=9s -c timezone=Asia/Tokyo -c datestyle=SQL');
  const database = await openDatabase(address.href, server.services.log);
  const { rows } = await database.tenants.query(
    `select current_setting('lock_timeout') as given, count(*) as users, timestamptz '2031-03-10 09:00Z' as at from users`,
  );
  await database.close();
  expect(rows).toEqual([{ given: '9s', users: 0, at: '2031-03-10T09:00:00.000Z' }]);
});

test.each(['00', '00.1', '00.12', '59.999', '59.123456'])(
  '%s seconds are read as a Date reads them',
  async (seconds) => {
    const instant = `2031-03-10T09:00:${seconds}+02:00`;
    expect(await rowsOf(`select timestamptz '${instant}' as at`)).toEqual([
      { at: new Date(instant).toISOString() },
    ]);
  },
);

test('every table is audited, but for logs, bookkeeping and positions', () => {
  expect(namesOf(({ ofCompany, audit }) => ofCompany && !audit)).toEqual([
    'announced_bookings',
    'audit_events',
    'audit_values',
    'counters',
    'customer_search',
    'document_search',
    'inbox_items',
    'intervention_event_values',
    'intervention_events',
    'job_search',
    'location_fixes',
    'public_keys',
    'sessions',
    'sites_to_place',
    'stored_replies',
  ]);
});

test('the audit log has words for every entity and column that it records', () => {
  const unworded = tables
    .filter(({ audit }) => audit)
    .flatMap(({ audit, columns }) => {
      const [entity, ...leftOut] = audit.split('\\000');
      const fields = columns
        .filter(
          (column) => ![...leftOut, 'company_id', 'id', 'created_at', 'version'].includes(column),
        )
        .map((column) => column.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()));
      return [
        ...(entity in entityNames ? [] : [entity]),
        ...fields.filter((field) => !(field in fieldNames)),
      ];
    });
  expect(unworded).toEqual([]);
});

test('a log’s ids are version 7, and begin with the time', async () => {
  const [{ id, ms }] = await rowsOf(
    'select ordered_uuid() as id, (extract(epoch from now()) * 1000)::bigint as ms',
  );
  expect(id).toMatch(/^.{8}-.{4}-7.{3}-[89ab]/);
  expect(parseInt(id.replace('-', '').slice(0, 12), 16)).toBeCloseTo(ms, -5);
});
