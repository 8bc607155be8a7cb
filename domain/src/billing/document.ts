import { z } from 'zod';
import { blankable, day, id, out, requiredText, text } from '../api/fields';
import { says } from '../api/validation';
import { unit } from '../materials/priceList';
import { deliveryStatus } from '../notifications/notification';
import { decimalNumber, decimalText } from '../text/decimal';
import { both, language } from '../text/localized';

export const MAX_LINES = 250;

export const documentKind = z.enum(['quote', 'invoice', 'credit_note']);
export type DocumentKind = z.infer<typeof documentKind>;
export const numberPrefixes: Record<DocumentKind, string> = {
  quote: 'QUO',
  invoice: 'INV',
  credit_note: 'CRN',
};
export const documentStatus = z.enum(['draft', 'issued', 'sent', 'accepted', 'paid', 'void']);
export type DocumentStatus = z.infer<typeof documentStatus>;
export const paymentMethod = z.enum([
  'transfer',
  'card',
  'cheque',
  'cash',
  'direct_debit',
  'other',
]);
export type PaymentMethod = z.infer<typeof paymentMethod>;

export type BillingStep = 'issued' | 'accepted' | 'paid' | 'unpaid' | 'void' | 'planned';

declare module '../interventions/events' {
  interface EventFacts {
    billing: { step: BillingStep; kind: DocumentKind; number: string; totalIncVat: string };
    charge_changed: { noCharge: boolean };
  }
}

const line = z.object({
  desc: z.string(),
  qty: z.number(),
  unit,
  /** Excluding VAT. Below zero for a discount. */
  unitPrice: z.string(),
  vatRate: z.number(),
});
export type Line = z.infer<typeof line>;

export const listedDocument = z.object({
  id: out.id,
  companyId: out.id,
  customerId: out.id,
  /** As it was issued or, on a draft, as it is today. */
  customerName: z.string(),
  interventionId: out.id.nullable(),
  /** The quote that an invoice came from, or the invoice that a credit note cancels. */
  sourceId: out.id.nullable(),
  kind: documentKind,
  number: z.string().nullable(),
  status: documentStatus,
  title: z.string(),
  lines: z.array(line),
  totalExVat: z.string(),
  totalVat: z.string(),
  totalIncVat: z.string(),
  notes: z.string(),
  place: z.string(),
  orderReference: z.string(),
  reverseCharge: z.boolean(),
  serviceOn: out.day.nullable(),
  /** An invoice's last day to pay. */
  dueOn: out.day.nullable(),
  /** A quote's last day. */
  validUntil: out.day.nullable(),
  issuedAt: out.instant.nullable(),
  sentAt: out.instant.nullable(),
  remindedAt: out.instant.nullable(),
  paidOn: out.day.nullable(),
  paymentMethod: paymentMethod.nullable(),
  pdfKey: z.string().nullable(),
  version: z.number(),
  createdAt: out.instant,
});
export type ListedDocument = z.infer<typeof listedDocument>;

export const billingDocument = listedDocument.extend({
  customerEmail: z.string().nullable(),
  /** If so, it can no longer be emailed or copied. */
  customerErased: z.boolean(),
  /** The language in which it is printed and emailed. */
  language,
  interventionNumber: z.string().nullable(),
  /** Its source, and the documents made from it. */
  related: z.array(listedDocument.pick({ id: true, kind: true, number: true, status: true })),
  /** What became of its latest email. */
  delivery: z
    .object({ recipient: z.string(), status: deliveryStatus, error: z.string().nullable() })
    .nullable(),
});
export type BillingDocument = z.infer<typeof billingDocument>;

export const vatRate = decimalNumber({ min: 0, max: 100, places: 2 });

export const typedAmounts = z.object({
  qty: decimalNumber({ min: 0.001, max: 100_000, places: 3 }),
  unitPrice: decimalText({ min: -1_000_000, max: 1_000_000, places: 2 }),
  vatRate,
});

export const newDocument = z.object({
  id: id.optional(),
  kind: documentKind.exclude(['credit_note']),
  customerId: id,
  interventionId: id.nullish(),
  title: text(120).optional(),
  lines: z
    .array(typedAmounts.extend({ desc: requiredText(1000), unit: unit.optional() }))
    .max(MAX_LINES)
    .refine(
      (lines) => lines.length > 0,
      says(both('Add at least one line.', 'Ajoutez au moins une ligne.')),
    ),
  notes: text(2000).optional(),
  place: text(500).optional(),
  orderReference: text(80).optional(),
  reverseCharge: z.boolean().optional(),
  serviceOn: blankable(day),
  dueOn: blankable(day),
  validUntil: blankable(day),
});
export type NewDocument = z.infer<typeof newDocument>;

export const documentChanges = newDocument
  .omit({ kind: true })
  .partial()
  .extend({ id, version: z.int32().optional() });
export type DocumentChanges = z.infer<typeof documentChanges>;
