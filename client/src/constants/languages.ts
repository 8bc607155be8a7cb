import type { Language } from '@aplomb/domain/text/localized';

/** Each in its own words, so that anyone can find theirs. */
export const languageOptions: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];
