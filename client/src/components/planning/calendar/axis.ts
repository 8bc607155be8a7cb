import { STEP_MIN } from '@aplomb/domain/planning/freeSlots';
import { atTime, daySpan, type Span } from '@aplomb/domain/time/calendar';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_HEADING = 44;
const TOP_MARGIN = 12;

/** A stretch of time in epoch milliseconds, which the calendar's arithmetic needs for speed. */
export interface Stretch {
  from: number;
  to: number;
}

/** One day's hours, laid down the calendar. It measures elapsed time, so a 25-hour day is longer. */
export interface DayBand extends Stretch {
  day: string;
  top: number;
  height: number;
}

export function stretchOf({ start, end }: Span): Stretch {
  return { from: Date.parse(start), to: Date.parse(end) };
}

export function jobStretch(job: { plannedStart: string; durationMin: number }): Stretch {
  const from = Date.parse(job.plannedStart);
  return { from, to: from + job.durationMin * MINUTE_MS };
}

export function touches(a: Stretch, b: Stretch): boolean {
  return a.from < b.to && b.from < a.to;
}

/** The usual working hours, widened to the whole hours that hold the day's jobs. */
function hoursInUse(day: string, zone: string, jobs: Stretch[]): Stretch {
  const whole = stretchOf(daySpan(day, zone));
  const hours = stretchOf({ start: atTime(day, '08:00', zone), end: atTime(day, '18:00', zone) });
  for (const job of jobs.filter((stretch) => touches(stretch, whole))) {
    while (hours.from > Math.max(job.from, whole.from)) hours.from -= HOUR_MS;
    while (hours.to < Math.min(job.to, whole.to)) hours.to += HOUR_MS;
  }
  return hours;
}

/** A single day shows all its hours. A week stacks its days, each under a heading. */
export function layOutDays(days: string[], zone: string, jobs: Stretch[]): DayBand[] {
  const single = days.length === 1;
  const hourHeight = single ? 72 : 30;
  let bottom = 0;
  return days.map((day) => {
    const hours = single ? stretchOf(daySpan(day, zone)) : hoursInUse(day, zone, jobs);
    const top = bottom + (single ? TOP_MARGIN : DAY_HEADING);
    const height = ((hours.to - hours.from) / HOUR_MS) * hourHeight;
    bottom = top + height;
    return { ...hours, day, top, height };
  });
}

export function yOf(band: DayBand, moment: number): number {
  const share = (moment - band.from) / (band.to - band.from);
  return band.top + Math.min(1, Math.max(0, share)) * band.height;
}

export function boxOf(band: DayBand, { from, to }: Stretch): { top: number; height: number } {
  return { top: yOf(band, from), height: yOf(band, to) - yOf(band, from) };
}

export function momentAt(bands: DayBand[], y: number): number {
  const band = bands.find(({ top, height }) => y < top + height) ?? bands.at(-1);
  if (!band) return 0;
  const share = Math.min(0.999, Math.max(0, (y - band.top) / band.height));
  return band.from + share * (band.to - band.from);
}

export function snap(moment: number, round: (steps: number) => number = Math.round): number {
  const step = STEP_MIN * MINUTE_MS;
  return round(moment / step) * step;
}

export function hoursOf({ from, to }: DayBand): number[] {
  return Array.from(
    { length: Math.ceil((to - from) / HOUR_MS) },
    (_, hour) => from + hour * HOUR_MS,
  );
}
