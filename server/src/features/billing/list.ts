import type { Page, Paging } from '@aplomb/domain/api/paging';
import type { ListedDocument } from '@aplomb/domain/billing/document';
import type { BillingFigures, DocumentFilters } from '@aplomb/domain/billing/endpoints';
import { documentReadings } from '@aplomb/domain/billing/search';
import { awaitedStatuses } from '@aplomb/domain/billing/standing';
import { readDecimal } from '@aplomb/domain/text/decimal';
import { dayOf, inZone, toDay } from '@aplomb/domain/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { isFound, lookUpWords } from '../../db/wordSearch';
import { awaitsInvoice } from './jobLink';
import { selectDocuments, toDocument } from './queries';

const documentWords = { table: 'document_search', key: 'document_id' };
const awaited = sql<boolean>`status in (${sql.join(awaitedStatuses.map(sql.lit))})`;

function standsAs(
  status: DocumentFilters['status'],
  { now, company }: Tenant,
): RawBuilder<boolean> {
  const today = dayOf(now, company.timeZone);
  if (status === 'awaited') return awaited;
  if (status === 'overdue') return sql`${awaited} and due_on < ${today}`;
  if (status === 'expired') return sql`kind = 'quote' and ${awaited} and valid_until < ${today}`;
  return sql`status = ${sql.lit(status)}`;
}

async function matching({ db }: Tenant, typed: string): Promise<RawBuilder<boolean>> {
  const amount = readDecimal(typed)?.abs().toFixed(2);
  // The index holds a total as `=153.00`, which no typed word can begin.
  const findings = await lookUpWords(
    db,
    documentWords,
    documentReadings(typed),
    amount && `=${amount}`,
  );
  return isFound('documents.id', documentWords, findings);
}

export async function listDocuments(
  tenant: Tenant,
  { q, kind, status, limit, cursor, ...exact }: DocumentFilters & Paging,
): Promise<Page<ListedDocument>> {
  let documents = selectDocuments(tenant).where((eb) => eb.and(exact));
  // Written into the statement, like the status, so that a rare one gets a plan of its own.
  if (kind) documents = documents.where('kind', '=', sql.lit(kind));
  if (status) documents = documents.where(standsAs(status, tenant));
  if (q) documents = documents.where(await matching(tenant, q));
  const page = await readPage(documents, { limit, cursor }, ['listedAt', 'id'], 'desc');
  return { ...page, items: page.items.map((row) => toDocument(row, tenant.language)) };
}

export async function readFigures(tenant: Tenant): Promise<BillingFigures> {
  const firstOfMonth = toDay(inZone(tenant.now, tenant.company.timeZone).startOf('month'));
  const sumOf = (condition: RawBuilder<unknown>): RawBuilder<BillingFigures['overdue']> => sql`(
    select json_build_object('count', count(*), 'amount', coalesce(sum(total_inc_vat), 0.00)::text)
    from documents where kind = 'invoice' and ${condition}
  )`;
  return tenant.db
    .selectNoFrom([
      sumOf(awaited).as('outstanding'),
      sumOf(standsAs('overdue', tenant)).as('overdue'),
      sumOf(sql`status = 'paid' and paid_on >= ${firstOfMonth}`).as('paidThisMonth'),
      sql<number>`(select count(*) from interventions where ${awaitsInvoice})`.as('toInvoice'),
    ])
    .executeTakeFirstOrThrow();
}
