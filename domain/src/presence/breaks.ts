import { z } from 'zod';
import { out } from '../api/fields';
import { addMinutes, dayOf, daySpan, earlier, later, type Span } from '../time/calendar';

export const workBreak = z.object({
  id: out.id,
  userId: out.id,
  start: out.instant,
  end: out.instant.nullable(),
});
export type Break = z.infer<typeof workBreak>;

const USUAL_BREAK_MIN = 60;
const NOTICE_MIN = 15;

/** The time that a break has taken by `now`. An open one ends by itself at midnight. */
export function spanTaken({ start, end }: Break, now: string, zone: string): Span {
  return { start, end: end ?? earlier(now, daySpan(dayOf(start, zone), zone).end) };
}

/** The time that a break takes out of the plan, an open one being expected to go on a little. */
export function spanBlocked(pause: Break, now: string, zone: string): Span {
  const expectedEnd = later(addMinutes(pause.start, USUAL_BREAK_MIN), addMinutes(now, NOTICE_MIN));
  return spanTaken(pause, expectedEnd, zone);
}

export function runningBreak(breaks: Break[], now: string, zone: string): Break | undefined {
  return breaks.find((pause) => !pause.end && spanTaken(pause, now, zone).end === now);
}
