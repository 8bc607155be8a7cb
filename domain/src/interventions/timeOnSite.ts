import { earlier, later, minutesBetween, overlaps, type Span } from '../time/calendar';
import type { Status } from './intervention';

/** The periods in progress, from a job's status changes in order. An open one runs until `now`. */
export function periodsWorked(changes: { to: Status; at: string }[], now: string): Span[] {
  return changes.flatMap(({ to, at }, index) =>
    to === 'in_progress' ? [{ start: at, end: later(at, changes[index + 1]?.at ?? now) }] : [],
  );
}

export function minutesOnSite(periods: Span[], breaks: Span[]): number {
  let minutes = 0;
  for (const period of periods) {
    minutes += minutesBetween(period.start, period.end);
    for (const pause of breaks.filter((span) => overlaps(span, period))) {
      minutes -= minutesBetween(later(pause.start, period.start), earlier(pause.end, period.end));
    }
  }
  return Math.max(0, Math.round(minutes));
}
