import { Info } from 'luxon';
import { day } from '../api/fields';
import { fold, foldedWords } from '../text/fold';
import { languages } from '../text/localized';
import { addDays } from '../time/calendar';

const SPREADSHEET_DAY_ZERO = '1899-12-30';

const twoDigits = (part: string | number): string => String(part).padStart(2, '0');

/** A spreadsheet's count of days. Outside these years, five digits are more likely something else. */
function serialReadings(cell: string): string[] {
  const counted = addDays(SPREADSHEET_DAY_ZERO, parseInt(cell));
  return counted >= '2000' && counted < '2050' ? [counted] : [];
}

/** The numbers of the months whose name begins so: "jui" gives two. */
function monthsNamed(word: string): number[] {
  if (word.length < 3) return [];
  return languages.flatMap((locale) =>
    Info.months('long', { locale }).flatMap((name, rank) =>
      fold(name).startsWith(word) ? rank + 1 : [],
    ),
  );
}

function wordedReadings(cell: string, months: number[]): string[] {
  const [first, second, extra] = cell.replace(/\d+ ?[:h] ?\d\d.*/s, '').match(/\d+/g) ?? [];
  if (!first || !second || extra) return [];
  const [year, date] = first.length === 4 ? [first, second] : [second, first];
  const century = year.length === 2 ? '20' : '';
  return months.map((month) => `${century}${year}-${twoDigits(month)}-${twoDigits(date)}`);
}

function readingsOf(cell: string): string[] {
  if (/^\d{5}([.,]\d+)?$/.test(cell)) return serialReadings(cell);
  // The last, since a French Tuesday is "mar." too.
  const months = foldedWords(cell)
    .map(monthsNamed)
    .findLast((named) => named.length > 0);
  if (months) return wordedReadings(cell, months);
  const [a, b, c] = cell.split(/[ /.-]/).map(twoDigits);
  return [`${a}-${b}-${c}`, `${c}-${b}-${a}`, `${c}-${a}-${b}`];
}

/** Nothing for 01/02/2027, which names two days. */
export function onlyDayIn(cell: string): string | undefined {
  const days = [...new Set(readingsOf(cell))].filter((reading) => day.safeParse(reading).success);
  return days.length === 1 ? days[0] : undefined;
}
