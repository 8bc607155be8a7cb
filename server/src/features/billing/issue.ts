import { found, problems } from '@aplomb/domain/api/problem';
import type { BillingDocument, DocumentKind } from '@aplomb/domain/billing/document';
import {
  insuranceOf,
  mentionsOf,
  registrationOf,
  type Sale,
  sellerDetails,
} from '@aplomb/domain/billing/mentions';
import { billingProblems } from '@aplomb/domain/billing/problems';
import { LABOUR_CODE, TRAVEL_CODE } from '@aplomb/domain/materials/priceList';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import { nextNumber } from '../../db/numbering';
import type { Tenant } from '../../db/tenant';
import { readCompany } from '../company/queries';
import { readCustomer } from '../customers/queries';
import { readStationery } from '../letterhead/stationery';
import { readPrices } from '../materials/priceList';
import { checkDraft } from './drafts';
import { tellJob } from './jobLink';
import { orderPdf } from './pdf';
import type { Edition } from './printout';
import { holdDocument, saveDocument } from './queries';
import { readTerms } from './terms';

const prefixes: Record<DocumentKind, string> = { quote: 'QUO', invoice: 'INV', credit_note: 'CRN' };

/** A draft as it would be issued now, but for its number. */
export async function editionToday(tenant: Tenant, draft: BillingDocument): Promise<Edition> {
  const { language, kind } = draft;
  const company = await readCompany(tenant);
  const terms = await readTerms(tenant);
  const customer = await readCustomer(tenant, draft.customerId);
  const prices = await readPrices(tenant);
  const priceOf = (code: string): string => found(prices.get(code)).unitPrice;
  const rates = { hourly: priceOf(LABOUR_CODE), travel: priceOf(TRAVEL_CODE) };
  const sale: Sale = { company, terms, language, rates, toBusiness: customer.kind === 'business' };
  const today = dayOf(tenant.now, company.timeZone);
  return {
    document: {
      ...draft,
      issuedAt: tenant.now,
      ...(kind === 'quote' && { validUntil: draft.validUntil ?? addDays(today, terms.quoteDays) }),
      ...(kind === 'invoice' && {
        serviceOn: draft.serviceOn ?? today,
        dueOn: draft.dueOn ?? addDays(today, terms.paymentDays),
      }),
    },
    buyerName: customer.name,
    buyerDetails: [customer.billingAddress || draft.place, registrationOf(customer, sale)].filter(
      Boolean,
    ),
    imprint: {
      firm: await readStationery(tenant, language),
      language,
      zone: company.timeZone,
      sellerDetails: sellerDetails(sale),
      mentions: mentionsOf(draft, sale),
      insurance: insuranceOf(sale),
      iban: terms.iban,
      bic: terms.bic,
      sourceNumber: draft.related.find(({ id }) => id === draft.sourceId)?.number ?? null,
    },
  };
}

/** Numbers a held draft and fixes its words. */
export async function seal(
  tenant: Tenant,
  { document, imprint, buyerName, buyerDetails }: Edition,
): Promise<BillingDocument> {
  const { id, kind, issuedAt, serviceOn, dueOn, validUntil } = document;
  await tenant.db
    .updateTable('documentWordings')
    .set({ buyerName, buyerDetails })
    .where('id', '=', id)
    .execute();
  // The request builds an invoice's or a quote's PDF itself; the queue makes up for a crash.
  await orderPdf(tenant, id, { afterMin: kind === 'credit_note' ? 0 : 1 });
  const issued = await saveDocument(tenant, id, {
    status: 'issued',
    number: await nextNumber(tenant, prefixes[kind]),
    imprint: JSON.stringify(imprint),
    issuedAt,
    serviceOn,
    dueOn,
    validUntil,
  });
  await tellJob(tenant, issued, 'issued');
  return issued;
}

/** A second press finds the document issued, and changes nothing. */
export async function issueDocument(
  tenant: Tenant,
  { id, version }: { id: string; version?: number },
): Promise<BillingDocument> {
  const draft = await holdDocument(tenant, id);
  if (draft.status === 'void') throw billingProblems.notAllowed(draft);
  if (draft.status !== 'draft') return draft;
  if (version !== undefined && version !== draft.version) throw problems.staleVersion();
  await checkDraft(tenant, draft);
  const today = dayOf(tenant.now, tenant.company.timeZone);
  const passed = (['dueOn', 'validUntil'] as const).find(
    (field) => (draft[field] ?? today) < today,
  );
  if (passed) throw billingProblems.dayPassed(passed);
  return seal(tenant, await editionToday(tenant, draft));
}
