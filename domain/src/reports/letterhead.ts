import { z } from 'zod';
import { id, out, text } from '../api/fields';
import { says } from '../api/validation';
import { both } from '../text/localized';

/** What a firm may leave out of its reports. */
export const optionalSections = ['times', 'request', 'materials', 'credentials', 'review'] as const;
const optionalSection = z.enum(optionalSections);
export type OptionalSection = z.infer<typeof optionalSection>;

export const letterhead = z.object({
  logoKey: out.id.nullable(),
  accent: z.string(),
  /** Empty means the company's name, address and VAT number. */
  footer: z.string(),
  hiddenSections: z.array(optionalSection),
});
export type Letterhead = z.infer<typeof letterhead>;

export const plainLetterhead: Letterhead = {
  logoKey: null,
  accent: '#E76124',
  footer: '',
  hiddenSections: [],
};

const colour = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (typed) => /^#?([\dA-F]{3}){1,2}$/.test(typed),
    says(both('Enter a colour code, like #E76124.', 'Saisissez un code couleur, comme #E76124.')),
  )
  .transform((typed) => typed.replace(/^#?/, '#'));

export const letterheadChanges = z
  .object({
    logoKey: id.nullable(),
    accent: colour,
    footer: text(500),
    hiddenSections: z.array(optionalSection).max(optionalSections.length),
  })
  .partial();
export type LetterheadChanges = z.infer<typeof letterheadChanges>;
