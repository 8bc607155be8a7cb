import { z } from 'zod';
import { blankable, code, day, id, out, timeOfDay } from '../api/fields';
import { fieldProblem } from '../api/problem';
import { both } from '../text/localized';
import { addDays, later } from '../time/calendar';
import { firstDueFrom, repeat, repeatInput } from './repeat';

/** How long before it is due a visit becomes an intervention. */
export const HORIZON_DAYS = 30;

const schedule = repeat.extend({ startsOn: out.day, endsOn: out.day.nullable() });
type Schedule = z.infer<typeof schedule>;

export const maintenancePlan = schedule.extend({
  id: out.id,
  customerId: out.id,
  customerName: z.string(),
  siteId: out.id,
  siteAddress: z.string(),
  equipmentId: out.id.nullable(),
  jobType: z.string(),
  /** With a technician and a time, visits are booked. Otherwise they wait in “To plan”. */
  technicianId: out.id.nullable(),
  technicianName: z.string().nullable(),
  /** `HH:mm` on the company's clocks. */
  time: z.string().nullable(),
  active: z.boolean(),
  /** Null when the plan is paused or over. */
  nextDueOn: out.day.nullable(),
});
export type MaintenancePlan = z.infer<typeof maintenancePlan>;

export const newPlan = repeatInput.extend({
  id: id.optional(),
  siteId: id,
  equipmentId: id.nullish(),
  jobType: code,
  startsOn: day,
  endsOn: blankable(day),
  technicianId: id.nullish(),
  time: blankable(timeOfDay),
  active: z.boolean().optional(),
});
export type NewPlan = z.infer<typeof newPlan>;

export function checkPlan({ startsOn, endsOn, technicianId, time }: NewPlan): void {
  if (Boolean(technicianId) !== Boolean(time))
    throw fieldProblem(
      'half_booked',
      time ? 'technicianId' : 'time',
      both(
        'To book the visits, give both a technician and a time.',
        'Pour planifier les visites, indiquez un technicien et une heure.',
      ),
    );
  if (endsOn && endsOn < startsOn)
    throw fieldProblem(
      'ends_before_start',
      'endsOn',
      both('The plan ends before its first visit.', 'Le plan se termine avant sa première visite.'),
    );
}

export function nextDue(plan: Schedule, from: string): string | null {
  const due = firstDueFrom(plan, from);
  return plan.endsOn && due > plan.endsOn ? null : due;
}

/** The visits within the horizon that follow the last one made. Days already past are not made up for. */
export function visitsDue(plan: Schedule, today: string, lastMade: string | null): string[] {
  const days: string[] = [];
  let due = nextDue(plan, lastMade ? later(today, addDays(lastMade, 1)) : today);
  while (due && due <= addDays(today, HORIZON_DAYS)) {
    days.push(due);
    due = nextDue(plan, addDays(due, 1));
  }
  return days;
}
