import type { Received } from '@aplomb/domain/api/endpoint';
import type { BillingDocument, BillingStep } from '@aplomb/domain/billing/document';
import type { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { billingProblems } from '@aplomb/domain/billing/problems';
import { allows, type DocumentAction } from '@aplomb/domain/billing/standing';
import { dayOf } from '@aplomb/domain/time/calendar';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Tenant } from '../../db/tenant';
import { readCustomer } from '../customers/queries';
import { insertDraft } from './drafts';
import { editionToday, issuedEdition } from './edition';
import { seal } from './issue';
import { tellJob } from './jobLink';
import { holdDocument, saveDocument } from './queries';

export async function holdFor(
  tenant: Tenant,
  id: string,
  action: DocumentAction,
): Promise<BillingDocument> {
  const document = await holdDocument(tenant, id);
  if (!allows(document, action)) throw billingProblems.notAllowed(document);
  return document;
}

async function advance(
  tenant: Tenant,
  id: string,
  step: BillingStep,
  changes: Updateable<Tables['documents']>,
): Promise<BillingDocument> {
  const document = await saveDocument(tenant, id, changes);
  await tellJob(tenant, document, step);
  return document;
}

export async function acceptQuote(
  tenant: Tenant,
  { id }: { id: string },
): Promise<BillingDocument> {
  await holdFor(tenant, id, 'accept');
  return advance(tenant, id, 'accepted', { status: 'accepted' });
}

export async function payInvoice(
  tenant: Tenant,
  input: Received<typeof documentEndpoints.pay>,
): Promise<BillingDocument> {
  const today = dayOf(tenant.now, tenant.company.timeZone);
  const { id, paidOn = today, paymentMethod } = input;
  await holdFor(tenant, id, 'pay');
  if (paidOn > today) throw billingProblems.paidInFuture();
  return advance(tenant, id, 'paid', { status: 'paid', paidOn, paymentMethod });
}

export async function unpayInvoice(
  tenant: Tenant,
  { id }: { id: string },
): Promise<BillingDocument> {
  const { sentAt } = await holdFor(tenant, id, 'unpay');
  return advance(tenant, id, 'unpaid', {
    status: sentAt ? 'sent' : 'issued',
    paidOn: null,
    paymentMethod: null,
  });
}

/** The invoice's mirror, made out to the customer as the invoice named them. */
async function issueCreditNote(
  tenant: Tenant,
  invoice: BillingDocument,
  reason: string,
): Promise<void> {
  const { buyerName, buyerDetails } = await issuedEdition(tenant, invoice);
  const { deletedAt } = await readCustomer(tenant, invoice.customerId);
  const draft = await insertDraft(tenant, {
    ...invoice,
    id: undefined,
    kind: 'credit_note',
    sourceId: invoice.id,
    notes: deletedAt ? '' : reason,
    lines: invoice.lines.map((line) => ({ ...line, qty: -line.qty })),
  });
  await seal(tenant, { ...(await editionToday(tenant, draft)), buyerName, buyerDetails });
}

export async function voidDocument(
  tenant: Tenant,
  { id, reason = '' }: Received<typeof documentEndpoints.void>,
): Promise<BillingDocument> {
  const document = await holdFor(tenant, id, 'void');
  if (document.kind === 'invoice') await issueCreditNote(tenant, document, reason);
  else if (document.related.some(({ status }) => status !== 'void'))
    throw billingProblems.alreadyInvoiced();
  return advance(tenant, id, 'void', { status: 'void' });
}
