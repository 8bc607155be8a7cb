import { found } from '@aplomb/domain/api/problem';
import type { BillingDocument } from '@aplomb/domain/billing/document';
import {
  insuranceOf,
  mentionsOf,
  registrationOf,
  type Sale,
  sellerDetails,
} from '@aplomb/domain/billing/mentions';
import { LABOUR_CODE, TRAVEL_CODE } from '@aplomb/domain/materials/priceList';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import type { Tenant } from '../../db/tenant';
import { readCompany } from '../company/queries';
import { readCustomer } from '../customers/queries';
import { readStationery } from '../letterhead/stationery';
import { readPrices } from '../materials/priceList';
import { erasedName } from './queries';
import type { Imprint } from './tables';
import { readTerms } from './terms';

/** All that a document's PDF is made from. */
export interface Edition {
  document: BillingDocument;
  imprint: Imprint;
  buyerName: string;
  buyerDetails: string[];
}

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
      jobNumber: draft.interventionNumber,
    },
  };
}

/** A document as it was issued, less what an erasure has taken since. */
export async function issuedEdition({ db }: Tenant, document: BillingDocument): Promise<Edition> {
  const { imprint, buyerName, buyerDetails } = await db
    .selectFrom('documents')
    .leftJoin('documentWordings', 'documentWordings.id', 'documents.id')
    .select(['imprint', 'buyerName', 'buyerDetails'])
    .where('documents.id', '=', document.id)
    .executeTakeFirstOrThrow();
  return {
    document,
    imprint: found(imprint),
    buyerName: buyerName ?? erasedName[document.language],
    buyerDetails: buyerDetails ?? [],
  };
}
