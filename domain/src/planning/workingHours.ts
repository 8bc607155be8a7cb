import type { WorkingHours } from '../team/user';
import { atTime, dayOf, inZone, type Span } from '../time/calendar';

export function shiftsOn(hours: WorkingHours, day: string, zone: string): Span[] {
  const { weekday } = inZone(day, 'utc');
  return hours
    .filter((shift) => shift.weekday === weekday)
    .sort((a, b) => a.start.localeCompare(b.start))
    .map(({ start, end }) => ({ start: atTime(day, start, zone), end: atTime(day, end, zone) }));
}

export function isWithinHours(hours: WorkingHours, slot: Span, zone: string): boolean {
  return shiftsOn(hours, dayOf(slot.start, zone), zone).some(
    (shift) => shift.start <= slot.start && slot.end <= shift.end,
  );
}
