import type { Download } from '@aplomb/domain/api/endpoint';
import { makeZip } from 'client-zip';
import { type RawBuilder, sql } from 'kysely';
import { extension } from 'mime-types';
import type { Tenant } from '../../db/tenant';
import type { Visit } from '../../http/route';
import { ensurePdfs } from '../billing/pdf';
import { readBytes } from '../files/storage';

export interface Table {
  name: string;
  columns: string[];
  key: string[];
}

/** Which of a table's rows to take, as a condition on `each_row`. Null leaves the table out. */
export type RowChoice = (table: Table) => RawBuilder<unknown> | null;

const bookkeeping = [
  'announced_bookings',
  'customer_search',
  'document_search',
  'job_search',
  'sites_to_place',
  'public_keys',
  'sessions',
  'stored_replies',
];
const secrets = [
  'password_hash',
  'totp_secret',
  'totp_last_step',
  'recovery_codes',
  'content',
  'once_key',
];
const ROWS_AT_ONCE = 1000;

/** Read from the schema itself, so that a new table cannot be left out of an export. */
async function companyTables({ db }: Tenant): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name,
      array(select attname::text from pg_attribute where attrelid = conrelid and attnum > 0) as columns,
      array(
        select attname::text from pg_attribute where attrelid = conrelid and attnum = any(conkey)
        order by array_position(conkey, attnum)
      ) as key
    from pg_class join pg_constraint on conrelid = pg_class.oid and contype = 'p'
    where relrowsecurity and relnamespace = 'public'::regnamespace order by 1`.execute(db);
  return rows.filter(({ name }) => !bookkeeping.includes(name));
}

async function* rowsOf(
  visit: Visit,
  table: Table,
  chosen: RawBuilder<unknown>,
): AsyncIterable<string[]> {
  const name = sql.table(table.name);
  const key = sql.join(table.key.map(sql.ref));
  let beyond = sql`true`;
  for (;;) {
    const page = sql<{ json: string }>`
      select (to_jsonb(each_row) - ${secrets}::text[])::text as json from ${name} as each_row
      where ${chosen} and ${beyond} order by ${key} limit ${sql.lit(ROWS_AT_ONCE)}`;
    const lines = (await visit.transact(({ db }) => page.execute(db))).rows.map(({ json }) => json);
    if (lines.length > 0) yield lines;
    if (lines.length < ROWS_AT_ONCE) return;
    beyond = sql`(${key}) > (select ${key} from jsonb_populate_record(null::${name}, ${lines.at(-1)}))`;
  }
}

async function* asJsonArray(pages: AsyncIterable<string[]>): AsyncIterable<string> {
  let separator = '\n';
  yield '[';
  for await (const lines of pages) {
    yield separator + lines.join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

/** PDFs go under their numbers, so that a person can find an invoice or a report. */
async function pdfNames({ db }: Tenant, keys: string[]): Promise<Map<string, string>> {
  const { rows } = await sql<{ pdfKey: string; name: string }>`
    select pdf_key, 'reports/' || number || '-v' || reports.version as name
    from reports join interventions on interventions.id = intervention_id where pdf_key = any(${keys})
    union all
    select pdf_key, 'billing/' || number from documents where pdf_key = any(${keys})`.execute(db);
  return new Map(rows.map(({ pdfKey, name }) => [pdfKey, name]));
}

type Entry = { name: string; input: Uint8Array | AsyncIterable<string> };

async function* entries(visit: Visit, choose: RowChoice): AsyncIterable<Entry> {
  for (const table of await visit.transact(companyTables)) {
    const chosen = choose(table);
    if (!chosen) continue;
    if (table.name === 'documents') await ensurePdfs(visit, chosen);
    yield { name: `data/${table.name}.json`, input: asJsonArray(rowsOf(visit, table, chosen)) };
    if (table.name !== 'files') continue;

    for await (const lines of rowsOf(visit, table, chosen)) {
      const files = lines.map((line) => JSON.parse(line) as { id: string; content_type: string });
      const names = await visit.transact((tenant) =>
        pdfNames(
          tenant,
          files.map(({ id }) => id),
        ),
      );
      for (const { id, content_type } of files) {
        yield {
          name: `${names.get(id) ?? `files/${id}`}.${extension(content_type)}`,
          input: await readBytes(visit, id),
        };
      }
    }
  }
}

/** A streamed ZIP: one JSON file a table, and every stored file that the chosen rows own. */
export function archive(visit: Visit, fileName: string, choose: RowChoice): Download {
  return { fileName, contentType: 'application/zip', body: makeZip(entries(visit, choose)) };
}
