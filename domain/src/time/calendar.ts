import { DateTime } from 'luxon';

/** Instants travel as UTC ISO strings and days as `YYYY-MM-DD`, so both compare as text. */
export interface Span {
  start: string;
  end: string;
}

const MINUTE_MS = 60_000;

export function inZone(instantOrDay: string, zone: string): DateTime {
  return DateTime.fromISO(instantOrDay, { zone });
}

export function toInstant(moment: DateTime): string {
  return moment.toJSDate().toISOString();
}

export function toDay(moment: DateTime): string {
  return moment.toFormat('yyyy-MM-dd', { numberingSystem: 'latn' });
}

export function dayOf(instant: string, zone: string): string {
  return toDay(inZone(instant, zone));
}

/** The instant at which the zone's clocks show `time` (`HH:mm`) on `day`. */
export function atTime(day: string, time: string, zone: string): string {
  return toInstant(inZone(`${day}T${time}`, zone));
}

export function addDays(day: string, days: number): string {
  return toDay(inZone(day, 'utc').plus({ days }));
}

export function mondayOf(day: string): string {
  return toDay(inZone(day, 'utc').startOf('week'));
}

/** Midnight to midnight: 23 or 25 hours on the days the clocks change. */
export function daySpan(day: string, zone: string, lastDay: string = day): Span {
  return { start: atTime(day, '00:00', zone), end: atTime(addDays(lastDay, 1), '00:00', zone) };
}

export function addMinutes(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function minutesBetween(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function earlier(a: string, b: string): string {
  return a < b ? a : b;
}

export function later(a: string, b: string): string {
  return a > b ? a : b;
}
