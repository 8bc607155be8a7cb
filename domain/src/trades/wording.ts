import { z } from 'zod';
import { text } from '../api/fields';
import { says } from '../api/validation';
import { foldedWords } from '../text/fold';
import { both, type Localized } from '../text/localized';

export const localized = z.object({ en: z.string(), fr: z.string() });

/** A firm may write in one language only: that wording then stands for the other too. */
export function eitherLanguage({ en, fr }: Partial<Localized>): Localized {
  return both(en || fr || '', fr || en || '');
}

export function optionalWording(maxLength: number): z.ZodType<Localized, Partial<Localized>> {
  return z
    .object({ en: text(maxLength).optional(), fr: text(maxLength).optional() })
    .transform(eitherLanguage);
}

export function wording(maxLength: number): z.ZodType<Localized, Partial<Localized>> {
  const needed = both('Fill in at least one language.', 'Renseignez au moins une langue.');
  return optionalWording(maxLength).refine(({ en }) => en !== '', says(needed, ['en']));
}

/** Codes travel in addresses, so they keep to plain characters. */
export const catalogueCode = z
  .string()
  .trim()
  .min(1)
  .max(80)
  .refine(
    (code) => /^[\w-]*$/.test(code),
    says(
      both(
        'Use only letters, digits, - and _, with no accent or space.',
        'Utilisez seulement lettres, chiffres, - et _, sans accent ni espace.',
      ),
    ),
  );

export const codeTaken = both('This code is already used.', 'Ce code est déjà utilisé.');

export function refuseRepeatedCodes(entries: { code: string }[], context: z.RefinementCtx): void {
  entries.forEach(({ code }, index) => {
    if (entries.findIndex((other) => other.code === code) < index)
      context.addIssue({ code: 'custom', ...says(codeTaken, [index, 'code']) });
  });
}

/** A free code made from a name, for an admin who gives none. */
export function codeFrom({ en, fr }: Localized, taken: readonly string[] = []): string {
  const stem =
    foldedWords(en || fr)
      .join('_')
      .replace(/\W/g, '')
      .slice(0, 40) || 'item';
  let code = stem;
  for (let rank = 2; taken.includes(code); rank++) code = `${stem}_${rank}`;
  return code;
}
