import { z } from 'zod';
import { decimalNumber } from '../text/decimal';
import { inZone, toDay } from '../time/calendar';

export const repeatUnits = ['weeks', 'months', 'years'] as const;

export const repeat = z.object({ every: z.number(), unit: z.enum(repeatUnits) });
export type Repeat = z.infer<typeof repeat>;

export const repeatInput = repeat.extend({ every: decimalNumber({ min: 1, max: 60, places: 0 }) });

/**
 * The first visit on or after a day. Each is counted from the start, never from the one before,
 * so that a short month does not pull the later ones back.
 */
export function firstDueFrom(
  { startsOn, every, unit }: Repeat & { startsOn: string },
  from: string,
): string {
  const start = inZone(startsOn, 'utc');
  const dueOn = (turn: number): string => toDay(start.plus({ [unit]: turn * every }));
  let turn = Math.max(0, Math.floor(inZone(from, 'utc').diff(start, unit).get(unit) / every));
  while (dueOn(turn) < from) turn++;
  return dueOn(turn);
}
