const spelledOut: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ł: 'l', ø: 'o', đ: 'd' };

/** The form in which texts are compared: no case, accents or ligatures. */
export function fold(text: string): string {
  const lowered = text.toLowerCase();
  if (!/[^ -~]/.test(lowered)) return lowered;
  return lowered
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[œæßłøđ]/g, (letter) => spelledOut[letter] ?? letter);
}

export function foldedWords(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function initials(name: string): string {
  const letters = name.match(/(?<![\p{L}\p{N}'’-])[\p{L}\p{N}]/gu) ?? [];
  const ends = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return ends.join('').toUpperCase();
}

/** True if the text holds every word typed, in any order. */
export function holdsWords(text: string, typed: string): boolean {
  return foldedWords(typed).every((word) => fold(text).includes(word));
}
