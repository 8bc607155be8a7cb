import { phoneBeginning } from '../customers/phone';
import { fold, foldedWords } from '../text/fold';

const jobNumber = /^(?:(int)\W*\d{4}\W*\d*|\d{4}-\d{4,})$/i;
const phoneLike = /^[+(]*(?:\d[\s().-]*){6,}$/;
const wordOrNot = /[\p{L}\p{N}\p{M}]+|[^\p{L}\p{N}\p{M}]+/gu;
const LEAD_LENGTH = 28;
const EXCERPT_LENGTH = 160;

/** The ways to read what was typed. A job matches if it has every word of any one of them. */
export function readingsOf(typed: string, country: string): string[][] {
  const words = foldedWords(typed);
  if (words.length === 0) return [];
  const number = jobNumber.exec(typed.trim());
  if (number?.[1]) return [[words.join('')]];
  const phone = phoneLike.test(typed.trim()) && phoneBeginning(typed, country);
  const codes = [
    number && `int${words.join('')}`,
    phone && phone.slice(1),
    words.length > 1 && /\d/.test(typed) && words.join(''),
  ];
  return [words, ...[...new Set(codes)].flatMap((code) => (code ? [[code]] : []))];
}

export interface Piece {
  text: string;
  match: boolean;
}

/** Cuts a text into the words that begin with one of `terms`, and what lies between them. */
export function markMatches(text: string, terms: string[]): Piece[] {
  const begins = (word: string): boolean => terms.some((term) => word.startsWith(term));
  const pieces: Piece[] = [];
  const add = (piece: Piece): void => {
    const last = pieces.at(-1);
    if (last?.match === piece.match) last.text += piece.text;
    else pieces.push(piece);
  };
  for (const chunk of text.split(/(\s+)/)) {
    const isWantedCode = /\d\W\w*\d$/.test(chunk) && begins(foldedWords(chunk).join(''));
    if (isWantedCode) add({ text: chunk, match: true });
    else
      for (const part of chunk.match(wordOrNot) ?? [])
        add({ text: part, match: begins(fold(part)) });
  }
  return pieces;
}

/** How many of `terms` begin a word of the text. */
export function countMatches(text: string, terms: string[]): number {
  const words = foldedWords(text);
  const glued = words.join('');
  const isIn = (term: string): boolean =>
    words.some((word) => word.startsWith(term)) || (/\d{5}/.test(term) && glued.includes(term));
  return terms.filter(isIn).length;
}

/** The passage that holds the most of `terms`, from a few words before the first of them. */
export function excerptOf(passages: string[], terms: string[]): string | undefined {
  const scores = passages.map((passage) => countMatches(passage, terms));
  const best = passages[scores.indexOf(Math.max(1, ...scores))]?.replace(/\s+/g, ' ');
  if (!best) return undefined;
  const [first, second] = markMatches(best, terms);
  const matchAt = first && second?.match ? first.text.length : 0;
  const start = matchAt > LEAD_LENGTH ? best.lastIndexOf(' ', matchAt - LEAD_LENGTH / 2) + 1 : 0;
  const letters = [...best.slice(start)];
  const ending = letters.length > EXCERPT_LENGTH ? '…' : '';
  return (start > 0 ? '…' : '') + letters.slice(0, EXCERPT_LENGTH).join('') + ending;
}
