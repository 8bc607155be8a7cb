import { foldedWords } from '@aplomb/domain/text/fold';
import { distance } from 'fastest-levenshtein';

const shortForms = {
  allee: 'all',
  avenue: 'av ave',
  boulevard: 'bd bld blvd boul bvd',
  chemin: 'ch che chem',
  cours: 'crs',
  docteur: 'dr',
  faubourg: 'fg fbg',
  general: 'gal gen',
  impasse: 'imp',
  marechal: 'mal',
  passage: 'pass psg',
  place: 'pl',
  president: 'pdt',
  quai: 'qu',
  route: 'rte',
  rue: 'r',
  saint: 'st',
  sainte: 'ste',
  square: 'sq',
  // Dates in street names are written both ways.
  quatre: '4',
  huit: '8',
  onze: '11',
  quatorze: '14',
};
const inFull = new Map(
  Object.entries(shortForms).flatMap(([word, forms]) =>
    forms.split(' ').map((form) => [form, word]),
  ),
);

export const streetKinds = new Set(
  'allee avenue boulevard chemin cite cour cours faubourg impasse passage place quai route rue square villa voie'.split(
    ' ',
  ),
);
export const linkingWords = new Set('a au aux d de des du en et l la le les sur'.split(' '));

/** An address's words as they are compared: folded, with abbreviations written out. */
export function spell(text: string): string[] {
  return foldedWords(text).map((word) => inFull.get(word) ?? word);
}

export function withoutLinks(words: string[]): string[] {
  return words.filter((word) => !linkingWords.has(word));
}

/** The words that tell one street from another. */
export function coreOf(words: string[]): string[] {
  const core = withoutLinks(words).filter((word) => !streetKinds.has(word));
  return core.length > 0 ? core : words;
}

/** From 0 to 1. Spaces do not count, since typing slips drop and add them. */
export function likeness(a: string[], b: string[]): number {
  const [first, second] = [a.join(''), b.join('')];
  return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}

const repeats: Record<string, string> = { b: 'bis', t: 'ter', q: 'quater' };

export function houseNumber(digits: string, repeat = ''): string {
  const suffix = repeat.toLowerCase();
  return `${Number(digits)} ${repeats[suffix] ?? suffix}`.trim();
}
