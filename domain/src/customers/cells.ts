import type { z } from 'zod';
import { precision } from '../addresses/place';
import { email, instant, latitude, longitude } from '../api/fields';
import { fold } from '../text/fold';
import type { Language } from '../text/localized';
import { onlyDayIn } from './cellDates';
import type { Customer } from './customer';
import { readPhone } from './phone';

/** Gives nothing for a cell that it cannot read. */
export type CellReader<Value> = (cell: string) => Value | null | undefined;

export function checkedBy<Value>(schema: z.ZodType<Value>): CellReader<Value> {
  return (cell) => schema.safeParse(cell).data;
}

const degrees =
  (schema: z.ZodNumber): CellReader<number> =>
  (cell) =>
    schema.safeParse(Number(cell.replace(',', '.'))).data;

const business = /^(business|company|pro|entreprise|societe|syndic|te_(small|medium|group|admin))/;
// A spreadsheet shortens a long number to 3.364E+10, and its last digits are gone.
const rounded = /^\d([.,]\d+)?e\+\d+$/i;

export function phoneIn(country: string): CellReader<string> {
  return (cell) =>
    rounded.test(cell) ? null : readPhone(cell.replace(/^(\d{8,})[.,]0+$/, '$1'), country);
}

export function postcodeIn(inFrance: boolean): CellReader<string> {
  return (cell) => {
    if (rounded.test(cell) || !/\d/.test(cell)) return null;
    // A spreadsheet takes 01000 for a number, and may write it as 1000, 1 000 or 1000.0.
    const digits = cell.replace(/[.,]0{1,2}$|[ .,']/g, '');
    return inFrance && /^\d{4,5}$/.test(digits) ? digits.padStart(5, '0') : cell;
  };
}

export function codeBy<Value>(schema: z.ZodType<Value>): CellReader<Value> {
  return (cell) => (rounded.test(cell) ? null : schema.safeParse(cell).data);
}

export const cellReaders = {
  email: checkedBy(email),
  lat: degrees(latitude),
  lng: degrees(longitude),
  precision: checkedBy(precision),
  kind: (cell: string): Customer['kind'] => (business.test(fold(cell)) ? 'business' : 'private'),
  language: (cell: string): Language | null => {
    if (/^fr/i.test(cell)) return 'fr';
    return /^(en|anglais)/i.test(cell) ? 'en' : null;
  },
  // Noon keeps the day across time zones.
  consentSmsAt: (cell: string): string | undefined =>
    instant.safeParse(cell).data ?? instant.safeParse(`${onlyDayIn(cell)}T12:00:00Z`).data,
};
