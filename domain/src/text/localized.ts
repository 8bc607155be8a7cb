import { z } from 'zod';

export const languages = ['en', 'fr'] as const;
export const language = z.enum(languages);
export type Language = z.infer<typeof language>;

/** One wording in every language, so that a missing translation does not compile. */
export type Localized = Record<Language, string>;

export function both(en: string, fr: string): Localized {
  return { en, fr };
}

export function inEachLanguage(word: (language: Language) => string): Localized {
  return both(word('en'), word('fr'));
}
