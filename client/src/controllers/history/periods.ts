import type { Selection } from '@aplomb/domain/history/selection';
import { addDays, inZone, toDay } from '@aplomb/domain/time/calendar';

export type Bounds = Pick<Selection, 'from' | 'to'>;

export function whole(unit: 'month' | 'year', day: string): Bounds {
  const date = inZone(day, 'utc');
  return { from: toDay(date.startOf(unit)), to: toDay(date.endOf(unit)) };
}

export function monthsBefore(day: string, months: number): string {
  return toDay(inZone(day, 'utc').minus({ months }));
}

export const periods = {
  past: (today) => ({ to: today }),
  all: () => ({}),
  month: (today) => ({ from: addDays(today, -30), to: today }),
  year: (today) => ({ from: monthsBefore(today, 12), to: today }),
  thisYear: (today) => whole('year', today),
  lastYear: (today) => whole('year', monthsBefore(today, 12)),
} satisfies Record<string, (today: string) => Bounds>;

export type Period = keyof typeof periods;
export const periodNames = Object.keys(periods) as Period[];
