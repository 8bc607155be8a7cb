import { fieldNames } from '@aplomb/domain/audit/fieldNames';
import { entityNames } from '@aplomb/domain/audit/names';
import { expect, test } from 'vitest';
import { createFirm } from '../../../test/support/firm';
import { serverForSuite } from '../../../test/support/suite';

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

test('outside a company’s transaction, a request’s connection sees nothing', async () => {
  await createFirm(server);
  expect((await tenants.query('select from users')).rowCount).toBe(0);
  await expect(tenants.query('select from rate_limits')).rejects.toThrow('permission denied');
});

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
