import { both, inEachLanguage, type Localized } from '@aplomb/domain/text/localized';
import { codeFrom } from '@aplomb/domain/trades/wording';
import { currentLanguage } from '@/i18n';

/** A wording that is the same in both languages fills one box, so that one edit changes both. */
export function wordingBoxes(text: Localized = both('', '')): Localized {
  return inEachLanguage((language) =>
    language === currentLanguage() || text.en !== text.fr ? text[language] : '',
  );
}

/** Gives each entry whose code was left empty a free one, made from its name. */
export function withCodes<Entry extends { code: string }>(
  entries: Entry[],
  nameOf: (entry: Entry) => Localized,
  reserved: string[] = [],
): Entry[] {
  const taken = [...reserved, ...entries.map(({ code }) => code.trim())];
  return entries.map((entry) => {
    const code = entry.code.trim() || codeFrom(nameOf(entry), taken);
    taken.push(code);
    return { ...entry, code };
  });
}
