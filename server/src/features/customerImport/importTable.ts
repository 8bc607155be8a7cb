import { randomUUID } from 'node:crypto';
import {
  type Additions,
  additionsOf,
  type KnownCustomer,
} from '@aplomb/domain/customers/additions';
import { matchColumns, namesCustomers } from '@aplomb/domain/customers/columns';
import type { ImportOptions, ImportReport } from '@aplomb/domain/customers/import';
import { customerProblems } from '@aplomb/domain/customers/problems';
import { readRow } from '@aplomb/domain/customers/sheetRow';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { placeLater } from './placeSites';
import type { Table } from './table';

const SAMPLE_SIZE = 5;
const ROWS_AT_ONCE = 2000;

function readDirectory({ db }: Tenant): Promise<KnownCustomer[]> {
  return db
    .selectFrom('customers')
    .select(['id', 'name', 'email', 'phone'])
    .select(
      sql<string[]>`array(select address from sites where customer_id = customers.id)`.as(
        'addresses',
      ),
    )
    .where('deletedAt', 'is', null)
    .execute();
}

async function store(tenant: Tenant, additions: Additions): Promise<void> {
  for (const table of ['customers', 'sites'] as const) {
    const rows = additions[table];
    for (let start = 0; start < rows.length; start += ROWS_AT_ONCE)
      await tenant.db
        .insertInto(table)
        .values(rows.slice(start, start + ROWS_AT_ONCE))
        .execute();
  }
  await placeLater(
    tenant,
    additions.sites.filter(({ lat }) => lat === null).map(({ id }) => id),
  );
}

export async function importTable(
  tenant: Tenant,
  { titles, rows }: Table,
  { preview, columns = matchColumns(titles), offset = 0, limit = rows.length }: ImportOptions,
): Promise<ImportReport> {
  const { db, company, language } = tenant;
  const fields = titles.map((_, index) => columns[index] ?? 'ignore');
  const named = namesCustomers(fields);
  if (!preview) {
    if (!named) throw customerProblems.noNameColumn();
    // Imports take turns, so that the second knows the customers of the first.
    await sql`select pg_advisory_xact_lock(hashtext('import'), hashtext(${company.id}))`.execute(
      db,
    );
  }

  // A part ends between two names, so that one customer's rows are read together.
  const nameAt = (index: number): string | undefined => rows[index]?.cells[fields.indexOf('name')];
  const cutAt = (wanted: number): number => {
    let cut = wanted;
    while (nameAt(cut) && nameAt(cut) === nameAt(cut - 1)) cut++;
    return cut;
  };
  const layout = { fields, language, country: company.country };
  const readings = named
    ? rows.slice(cutAt(offset), cutAt(offset + limit)).map((row) => readRow(row, layout))
    : [];
  const entries = readings.flatMap(({ entry }) => entry ?? []);
  const additions = additionsOf(entries, await readDirectory(tenant), randomUUID);
  const refused = readings.length - entries.length;
  const report = {
    created: additions.customers.length,
    sitesCreated: additions.sites.length,
    skipped: refused + additions.known,
    refused,
    problems: readings.flatMap(({ problems }) => problems),
    rows: rows.length,
  };
  if (!preview) {
    await store(tenant, additions);
    return { ...report, columns: [], sample: [] };
  }
  return {
    ...report,
    sample: additions.customers.slice(0, SAMPLE_SIZE),
    columns: fields.map((field, index) => ({
      field,
      title: titles[index] ?? '',
      example: rows.find(({ cells }) => cells[index])?.cells[index] ?? '',
    })),
  };
}
