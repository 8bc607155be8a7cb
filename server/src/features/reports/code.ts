import { randomInt } from 'node:crypto';

// Crockford's alphabet, which leaves out the letters that read like digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const HALF = 5;

/** A code as it is printed, however it was copied from paper. */
export function printedCode(typed: string): string {
  const signs = typed
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  return `${signs.slice(0, HALF)}-${signs.slice(HALF)}`;
}

export function drawCode(): string {
  return printedCode(
    Array.from({ length: 2 * HALF }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''),
  );
}
