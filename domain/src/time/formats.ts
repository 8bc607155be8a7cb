import type { Language } from '../text/localized';
import { inZone } from './calendar';

/** Each date format takes an instant or a day. */
export interface Formats {
  /** 14:05 */
  time(at: string): string;
  /** 7 Jan */
  shortDay(at: string): string;
  /** 7 Jan 2027 */
  date(at: string): string;
  /** 7 January 2027 */
  longDate(at: string): string;
  /** Thursday 7 January */
  weekday(at: string): string;
  /** Thu 7 Jan */
  shortWeekday(at: string): string;
  /** January 2027 */
  month(at: string): string;
  /** 7 Jan 2027, 14:05 */
  dateTime(at: string): string;
  /** 45 min, 2 h, 1 h 06 */
  duration(minutes: number): string;
  number(value: number | string, maxDecimals?: number): string;
  money(amount: number | string, currency?: string): string;
}

const locales: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };
const firstOfMonth: Record<Language, string> = { en: '1', fr: '1er' };

export function formatDuration(minutes: number): string {
  const whole = Math.round(minutes);
  const hours = Math.floor(whole / 60);
  const rest = whole % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${String(rest).padStart(2, '0')}`;
}

export function formatsFor(language: Language, zone: string): Formats {
  const locale = locales[language];
  const pattern = (tokens: string) => (at: string) => inZone(at, zone).toFormat(tokens, { locale });
  return {
    time: pattern('HH:mm'),
    shortDay: pattern('d MMM'),
    date: pattern('d MMM yyyy'),
    longDate: (at) => pattern('d MMMM yyyy')(at).replace(/^1\b/, firstOfMonth[language]),
    weekday: pattern('cccc d MMMM'),
    shortWeekday: pattern('ccc d MMM'),
    month: pattern('LLLL yyyy'),
    dateTime: pattern('d MMM yyyy, HH:mm'),
    duration: formatDuration,
    number: (value, maximumFractionDigits = 3) =>
      Number(value).toLocaleString(locale, { maximumFractionDigits }),
    money: (amount, currency = 'EUR') =>
      Number(amount).toLocaleString(locale, { style: 'currency', currency }),
  };
}
