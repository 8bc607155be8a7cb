import { z } from 'zod';
import { blankable, email, id, out, requiredText, text } from '../api/fields';
import { language } from '../text/localized';

export const customerKind = z.enum(['private', 'business']);

export const customer = z.object({
  id: out.id,
  companyId: out.id,
  kind: customerKind,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  billingAddress: z.string(),
  companyNumber: z.string(),
  vatNumber: z.string(),
  /** Null means the company's language. */
  language: language.nullable(),
  consentSms: z.boolean(),
  consentSmsAt: out.instant.nullable(),
  notes: z.string(),
  createdAt: out.instant,
  deletedAt: out.instant.nullable(),
});
export type Customer = z.infer<typeof customer>;

export const newCustomer = z.object({
  id: id.optional(),
  kind: customerKind.optional(),
  name: requiredText(200),
  email: blankable(email),
  phone: blankable(text(40)),
  billingAddress: text(500).optional(),
  companyNumber: text(30).optional(),
  vatNumber: text(30).optional(),
  language: language.nullish(),
  consentSms: z.boolean().optional(),
  notes: text(4000).optional(),
});
export type NewCustomer = z.infer<typeof newCustomer>;

export const customerChanges = newCustomer.partial().extend({ id });
export type CustomerChanges = z.infer<typeof customerChanges>;
