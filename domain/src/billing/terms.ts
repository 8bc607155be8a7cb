import { electronicFormatIBAN, friendlyFormatIBAN, isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { blankable, requiredText, text } from '../api/fields';
import { says } from '../api/validation';
import type { Company } from '../company/company';
import type { Customer } from '../customers/customer';
import { decimalNumber, decimalText } from '../text/decimal';
import { both } from '../text/localized';

/** The firm's legal details, terms and bank account. */
export const terms = z.object({
  legalForm: z.string(),
  shareCapital: z.string().nullable(),
  companyNumber: z.string(),
  tradeRegister: z.string(),
  insurer: z.string(),
  insurancePolicy: z.string(),
  insuredArea: z.string(),
  paymentDays: z.number(),
  paymentTerms: z.string(),
  /** A yearly percentage. Null for the rate that the law sets. */
  lateRate: z.string().nullable(),
  quoteDays: z.number(),
  /** Null when quotes are free. */
  quoteFee: z.string().nullable(),
  vatExempt: z.boolean(),
  exemptMention: z.string(),
  iban: z.string(),
  bic: z.string(),
});
export type Terms = z.infer<typeof terms>;

export function usualTerms({ country, language }: Pick<Company, 'country' | 'language'>): Terms {
  const smallFirm = both(
    'VAT exempt: small business scheme',
    'Exonération de TVA : régime des petites entreprises',
  );
  return {
    legalForm: '',
    shareCapital: null,
    companyNumber: '',
    tradeRegister: '',
    insurer: '',
    insurancePolicy: '',
    insuredArea: '',
    paymentDays: 30,
    paymentTerms: '',
    lateRate: null,
    quoteDays: 30,
    quoteFee: null,
    vatExempt: false,
    exemptMention: country === 'FR' ? 'TVA non applicable, art. 293 B du CGI' : smallFirm[language],
    iban: '',
    bic: '',
  };
}

const iban = text(50)
  .refine(
    (typed) => !typed || isValidIBAN(electronicFormatIBAN(typed.replace(/\s/g, '')) ?? ''),
    says(both('This IBAN has a mistake in it.', 'Cet IBAN comporte une erreur.')),
  )
  .transform((typed) => friendlyFormatIBAN(typed.replace(/\s/g, '')) ?? '');
const bic = text(15)
  .transform((typed) => typed.replace(/\s/g, '').toUpperCase())
  .refine(
    (typed) => !typed || isValidBIC(typed),
    says(
      both(
        'A BIC has 8 or 11 characters, like AGRIFRPP.',
        'Un BIC compte 8 ou 11 caractères, comme AGRIFRPP.',
      ),
    ),
  );

export const termsChanges = z
  .object({
    legalForm: text(80),
    shareCapital: blankable(decimalText({ min: 0, max: 10_000_000_000, places: 2 })),
    companyNumber: text(30),
    tradeRegister: text(80),
    insurer: text(200),
    insurancePolicy: text(80),
    insuredArea: text(120),
    paymentDays: decimalNumber({ min: 0, max: 365, places: 0 }),
    paymentTerms: text(1000),
    lateRate: blankable(decimalText({ min: 0, max: 100, places: 2 })),
    quoteDays: decimalNumber({ min: 1, max: 365, places: 0 }),
    quoteFee: blankable(decimalText({ min: 0, max: 100_000, places: 2 })),
    vatExempt: z.boolean(),
    exemptMention: requiredText(200),
    iban,
    bic,
  })
  .partial();
export type TermsChanges = z.infer<typeof termsChanges>;

const frenchDetails = [
  'legalForm',
  'companyNumber',
  'insurer',
  'insurancePolicy',
  'insuredArea',
] as const;
export type LegalDetail =
  | (typeof frenchDetails)[number]
  | 'address'
  | 'vatNumber'
  | 'iban'
  | 'customerAddress'
  | 'customerNumber';

/** What a document should carry and would not. It is pointed out, and never stops the issue. */
export function missingDetails(company: Company, given: Terms, customer?: Customer): LegalDetail[] {
  const isFrench = company.country === 'FR';
  const missing: LegalDetail[] = [];
  if (!company.address) missing.push('address');
  if (!company.vatNumber && !given.vatExempt) missing.push('vatNumber');
  if (isFrench) missing.push(...frenchDetails.filter((detail) => !given[detail]));
  if (!given.iban) missing.push('iban');
  if (customer && !customer.billingAddress) missing.push('customerAddress');
  if (isFrench && customer?.kind === 'business' && !customer.companyNumber)
    missing.push('customerNumber');
  return missing;
}
