import type { Download, Received } from '@aplomb/domain/api/endpoint';
import type { Page, Paging } from '@aplomb/domain/api/paging';
import type { ListedDocument } from '@aplomb/domain/billing/document';
import type { billingEndpoints } from '@aplomb/domain/billing/endpoints';
import { kindNames, methodNames, standingName } from '@aplomb/domain/billing/names';
import { type RateTotals, totalsByRate } from '@aplomb/domain/billing/totals';
import { both } from '@aplomb/domain/text/localized';
import { dayOf, daySpan } from '@aplomb/domain/time/calendar';
import { sql } from 'kysely';
import { auditAct } from '../../db/audit';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { type CsvColumn, csvDownload } from '../../http/csv';
import type { Visit } from '../../http/route';
import { selectDocuments, toDocument } from './queries';
import { words } from './words';

type Period = Received<typeof billingEndpoints.journal>;
/** One document's share at one VAT rate. */
type Entry = ListedDocument & RateTotals & { sourceNumber: string | null };

function columnsFor({ language, company }: Tenant): CsvColumn<Entry>[] {
  return [
    [words.issuedAt, ({ issuedAt }) => issuedAt && dayOf(issuedAt, company.timeZone)],
    [both('Number', 'Numéro'), ({ number }) => number],
    [both('Type', 'Type'), ({ kind }) => kindNames[kind][language]],
    [words.buyer, ({ customerName }) => customerName],
    [words.vatRate, ({ vatRate }) => vatRate],
    [words.totalExVat, ({ totalExVat }) => ({ decimal: totalExVat })],
    [words.vat, ({ totalVat }) => ({ decimal: totalVat })],
    [words.totalIncVat, ({ totalIncVat }) => ({ decimal: totalIncVat })],
    [both('Status', 'Statut'), ({ kind, status }) => standingName(kind, status)[language]],
    [words.dueOn, ({ dueOn }) => dueOn],
    [both('Paid on', 'Payée le'), ({ paidOn }) => paidOn],
    [
      both('Payment method', 'Mode de paiement'),
      ({ paymentMethod }) => paymentMethod && methodNames[paymentMethod][language],
    ],
    [words.cancels, ({ kind, sourceNumber }) => (kind === 'credit_note' ? sourceNumber : null)],
    [
      both('Reverse charge', 'Autoliquidation'),
      ({ reverseCharge }) => (reverseCharge ? both('Yes', 'Oui')[language] : null),
    ],
  ];
}

async function readEntries(
  tenant: Tenant,
  { from, to, vatRate }: Period,
  paging: Paging,
): Promise<Page<Entry>> {
  const { start, end } = daySpan(from, tenant.company.timeZone, to);
  const issued = selectDocuments(tenant)
    .select(sql<string | null>`imprint ->> 'sourceNumber'`.as('sourceNumber'))
    .where('kind', '<>', 'quote')
    .where('status', '<>', 'draft')
    .where('listedAt', '>=', start)
    .where('listedAt', '<', end);
  const page = await readPage(issued, paging, ['listedAt', 'id']);
  const entries = page.items.flatMap((row) => {
    const document = { ...toDocument(row, tenant.language), sourceNumber: row.sourceNumber };
    return totalsByRate(row.amounts).map((share) => ({ ...document, ...share }));
  });
  return {
    ...page,
    items: entries.filter((entry) => entry.vatRate === (vatRate ?? entry.vatRate)),
  };
}

export function exportJournal(visit: Visit, period: Period): Promise<Download> {
  return visit.transact(async (acting) => {
    await auditAct(acting, 'export', 'document');
    return csvDownload<Entry>({
      language: acting.language,
      fileName: `sales-${period.from}-${period.to}.csv`,
      columns: columnsFor(acting),
      read: (paging) => visit.transact((tenant) => readEntries(tenant, period, paging)),
    });
  });
}
