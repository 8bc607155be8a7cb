import { type Language, languages } from '@aplomb/domain/text/localized';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as namespaces from './namespaces';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Record<keyof Namespaces[Name], string> };
  }
}

/** French sets a space beside these marks, and a line must not break there. */
const unbroken = (text: string): string => text.replace(/ (?=[:;?!»%])|(?<=«) /g, '\u00A0');

function resourcesIn(language: Language): Record<string, Record<string, string>> {
  const column = languages.indexOf(language);
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, wording]) => [
      name,
      Object.fromEntries(
        Object.entries<readonly string[]>(wording).map(([key, pair]) => [
          key,
          unbroken(pair[column] ?? key),
        ]),
      ),
    ]),
  );
}

export const deviceLanguage: Language =
  languages.find((language) => language === getLocales()[0]?.languageCode) ?? 'en';

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: deviceLanguage,
  defaultNS: 'common',
  resources: Object.fromEntries(languages.map((language) => [language, resourcesIn(language)])),
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return i18n.language as Language;
}
