import type { Received } from '@aplomb/domain/api/endpoint';
import type { BillingDocument } from '@aplomb/domain/billing/document';
import type { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { headingFromJob, linesFromJob } from '@aplomb/domain/billing/lines';
import { billingProblems } from '@aplomb/domain/billing/problems';
import { allows } from '@aplomb/domain/billing/standing';
import { dayOf } from '@aplomb/domain/time/calendar';
import type { Tenant } from '../../db/tenant';
import { holdCustomer } from '../customers/queries';
import { createJob } from '../interventions/create';
import { holdJob } from '../interventions/queries';
import { recordOf } from '../interventions/record';
import { readPrices } from '../materials/priceList';
import { readCatalogue } from '../trades/catalogue';
import { titleIn } from '../trades/jobDefaults';
import { insertDraft } from './drafts';
import { standingDocuments, tellJob } from './jobLink';
import { readDocument, saveDocument } from './queries';
import { acceptQuote, holdFor } from './steps';
import { readTerms } from './terms';

const MAX_TITLE = 60;
const MAX_BRIEFING = 4000;

const cutTo = (length: number, words = ''): string => [...words].slice(0, length).join('');

/** A quote and its job are billed once between them. */
async function checkUnbilled(
  tenant: Tenant,
  quote: BillingDocument | null,
  jobId: string | null,
): Promise<void> {
  const onJob = jobId ? await standingDocuments(tenant, jobId) : [];
  const linked = [...(quote?.related ?? []), ...onJob];
  if (linked.some(({ kind, status }) => kind === 'invoice' && status !== 'void'))
    throw billingProblems.alreadyInvoiced();
}

export async function convertQuote(
  tenant: Tenant,
  { id }: { id: string },
): Promise<BillingDocument> {
  const quote = await holdFor(tenant, id, 'convert');
  await checkUnbilled(tenant, quote, quote.interventionId);
  if (allows(quote, 'accept')) await acceptQuote(tenant, quote);
  return insertDraft(tenant, { ...quote, id: undefined, kind: 'invoice', sourceId: id });
}

/** The copy of a void document takes its place on the job and the quote. Any other is new work. */
export async function copyDocument(
  tenant: Tenant,
  { id }: { id: string },
): Promise<BillingDocument> {
  const original = await holdFor(tenant, id, 'copy');
  const { customerId, interventionId, sourceId, kind, status } = original;
  await holdCustomer(tenant, customerId);
  const copy = { ...original, id: undefined, dueOn: null, validUntil: null };
  if (status !== 'void')
    return insertDraft(tenant, { ...copy, interventionId: null, sourceId: null, serviceOn: null });

  if (kind === 'invoice') {
    const quote = sourceId ? await readDocument(tenant, { id: sourceId }) : null;
    await checkUnbilled(tenant, quote, interventionId);
  }
  return insertDraft(tenant, copy);
}

/** The job waits in "To plan". Its technician reads what was quoted, without prices or discounts. */
export async function planQuote(
  tenant: Tenant,
  { id, siteId, type }: Received<typeof documentEndpoints.plan>,
): Promise<BillingDocument> {
  const quote = await holdFor(tenant, id, 'plan');
  if (quote.interventionId) throw billingProblems.alreadyPlanned();
  if (allows(quote, 'accept')) await acceptQuote(tenant, quote);
  const work = quote.lines
    .filter(({ unitPrice }) => Number(unitPrice) >= 0)
    .map(({ desc }) => desc);
  const job = await createJob(tenant, {
    siteId,
    type,
    customerId: quote.customerId,
    title: quote.title || cutTo(MAX_TITLE, work[0]),
    orderReference: quote.orderReference,
    description: cutTo(MAX_BRIEFING, work.join('\n')),
  });
  const link = { interventionId: job.id };
  for (const invoice of quote.related) await saveDocument(tenant, invoice.id, link);
  const planned = await saveDocument(tenant, id, link);
  await tellJob(tenant, planned, 'planned');
  return planned;
}

/** A second press opens the same draft. */
export async function invoiceJob(tenant: Tenant, { id }: { id: string }): Promise<BillingDocument> {
  const job = await holdJob(tenant, id);
  if (job.status !== 'completed') throw billingProblems.notCompleted();
  if (job.invoiced) throw billingProblems.alreadyInvoiced();
  const standing = await standingDocuments(tenant, id);
  const draft = standing.find(({ kind }) => kind === 'invoice');
  if (draft) return readDocument(tenant, draft);

  const serviceOn = dayOf(job.completedAt ?? tenant.now, tenant.company.timeZone);
  const quote = standing.find(({ status }) => status === 'accepted');
  if (quote) return saveDocument(tenant, (await convertQuote(tenant, quote)).id, { serviceOn });

  const record = await recordOf(tenant, job);
  const language = record.customer.language ?? tenant.company.language;
  const lines = linesFromJob(record, await readPrices(tenant), language);
  const { vatExempt } = await readTerms(tenant);
  return insertDraft(tenant, {
    kind: 'invoice',
    ...headingFromJob(job),
    title: titleIn(await readCatalogue(tenant), job, language),
    serviceOn,
    lines: vatExempt ? lines.map((line) => ({ ...line, vatRate: 0 })) : lines,
  });
}
