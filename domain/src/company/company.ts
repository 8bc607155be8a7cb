import { Info } from 'luxon';
import { z } from 'zod';
import { blankable, codes, email, out, requiredText, text } from '../api/fields';
import { says } from '../api/validation';
import { both, language } from '../text/localized';

export const company = z.object({
  id: out.id,
  name: z.string(),
  country: z.string(),
  vatNumber: z.string(),
  timeZone: z.string(),
  language,
  address: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  requireSignature: z.boolean(),
  shareSiteHistory: z.boolean(),
  createdAt: out.instant,
});
export type Company = z.infer<typeof company>;

const identity = z.object({
  name: requiredText(160),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (value) => /^[A-Z]{2}$/.test(value),
      says(
        both(
          'Give the country’s two-letter code, like FR.',
          'Indiquez le code à deux lettres du pays, comme FR.',
        ),
      ),
    ),
  vatNumber: text(30).optional(),
  timeZone: requiredText(60).refine(
    (zone) => Info.isValidIANAZone(zone),
    says(
      both(
        'Choose a time zone, like Europe/Paris.',
        'Choisissez un fuseau horaire, comme Europe/Paris.',
      ),
    ),
  ),
  language: language.optional(),
});

export const newCompany = identity.extend({
  /** The codes of the trades that the firm does. All of them, if left out. */
  trades: codes.min(1).optional(),
});
export type NewCompany = z.infer<typeof newCompany>;

export const companyChanges = identity
  .extend({
    address: text(300),
    phone: text(40),
    email: blankable(email),
    requireSignature: z.boolean(),
    shareSiteHistory: z.boolean(),
  })
  .partial();
