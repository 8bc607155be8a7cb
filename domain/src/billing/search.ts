import { foldedWords } from '../text/fold';
import { numberPrefixes } from './document';

const prefixes = Object.values(numberPrefixes).map((prefix) => prefix.toLowerCase());
const withPrefix = new RegExp(`^(${prefixes.join('|')})\\W*\\d[\\W\\d]*$`, 'i');
const withoutPrefix = /^\d{4}-\d+$/;

/** The ways to read what was typed. A document matches if it has every word of any one of them. */
export function documentReadings(typed: string): string[][] {
  const words = foldedWords(typed);
  const glued = words.join('');
  if (withPrefix.test(typed)) return [[glued]];
  if (withoutPrefix.test(typed)) return [words, ...prefixes.map((prefix) => [prefix + glued])];
  return words.length > 0 ? [words] : [];
}
