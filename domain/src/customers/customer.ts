import { z } from 'zod';
import { blankable, email, id, out, requiredText, text } from '../api/fields';
import { language } from '../text/localized';
import { newSite } from './site';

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

export const listedCustomer = customer.extend({
  /** The site that best fits the search, or else the first. */
  siteAddress: z.string().nullable(),
  siteCount: z.number(),
  hasUnplacedSite: z.boolean(),
});
export type ListedCustomer = z.infer<typeof listedCustomer>;

/** What is known of someone while their form is still being filled in. */
export const likeness = z
  .object({ name: text(200), email: text(254), phone: text(40), exceptId: id })
  .partial();
export type Likeness = z.infer<typeof likeness>;

export const lookalike = listedCustomer.extend({ shares: z.enum(['phone', 'email', 'name']) });
export type Lookalike = z.infer<typeof lookalike>;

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
  // Room for the notes of several merged records.
  notes: text(20_000).optional(),
  /** Their first site. */
  site: newSite.omit({ customerId: true }).optional(),
});
export type NewCustomer = z.infer<typeof newCustomer>;

export const customerChanges = newCustomer.omit({ site: true }).partial().extend({ id });
export type CustomerChanges = z.infer<typeof customerChanges>;
