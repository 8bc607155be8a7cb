import { Decimal } from 'decimal.js';
import { z } from 'zod';
import { says } from '../api/validation';
import { both, type Language, type Localized } from './localized';

export const notANumber = both(
  'Enter a number, like 1.5 or 1,5.',
  'Saisissez un nombre, comme 1,5 ou 1.5.',
);

/** A number as people type it: a comma or a point before the decimals, spaces between thousands. */
export function readDecimal(typed: string | number): Decimal | null {
  const plain = String(typed)
    .trim()
    .replace(/(?<=\d)\s(?=\d{3}(\D|$))/g, '')
    .replace('−', '-')
    .replace(',', '.');
  return /^[+-]?(\d{1,12}\.?\d{0,20}|\.\d{1,20})$/.test(plain) ? new Decimal(plain) : null;
}

interface Range {
  min: number;
  max: number;
  places: number;
}

function faultOf(value: Decimal | null, { min, max, places }: Range): Localized | null {
  if (!value) return notANumber;
  if (value.lt(min))
    return both(`Enter ${min} or more.`, `Saisissez ${min.toLocaleString('fr')} ou plus.`);
  if (value.gt(max)) return both(`The limit is ${max}.`, `La limite est de ${max}.`);
  if (value.decimalPlaces() <= places) return null;
  return places === 0
    ? both('Enter a whole number.', 'Saisissez un nombre entier.')
    : both(`Use at most ${places} decimals.`, `Utilisez au plus ${places} décimales.`);
}

/** An input that takes a number or its typed form, and gives exact text such as `1.5`. */
export function decimalText(range: Range): z.ZodType<string, string | number> {
  return z.union([z.number(), z.string().max(40)]).transform((typed, context) => {
    const value = readDecimal(typed);
    const fault = faultOf(value, range);
    if (fault) context.addIssue({ code: 'custom', ...says(fault) });
    return value?.toFixed() ?? '';
  });
}

export function decimalNumber(range: Range): z.ZodType<number, string | number> {
  return decimalText(range).transform(Number);
}

/** A stored number as its reader would type it, to fill a box. */
export function asTyped(value: number | string | null | undefined, language: Language): string {
  const plain = typeof value === 'number' ? new Decimal(value).toFixed() : (value ?? '');
  return language === 'fr' ? plain.replace('.', ',') : plain;
}
