import { Interval } from 'luxon';
import { later, type Span } from '../time/calendar';
import type { Status } from './intervention';

/** The periods in progress, from a job's status changes in order. An open one runs until `now`. */
export function periodsWorked(changes: { to: Status; at: string }[], now: string): Span[] {
  return changes.flatMap(({ to, at }, index) =>
    to === 'in_progress' ? [{ start: at, end: later(at, changes[index + 1]?.at ?? now) }] : [],
  );
}

const toInterval = ({ start, end }: Span): Interval =>
  Interval.fromDateTimes(new Date(start), new Date(end));

export function minutesOnSite(periods: Span[], breaks: Span[]): number {
  const pauses = Interval.merge(breaks.map(toInterval));
  const worked = periods.flatMap((period) => toInterval(period).difference(...pauses));
  return Math.round(worked.reduce((minutes, part) => minutes + part.length('minutes'), 0));
}
