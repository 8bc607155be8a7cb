import { z } from 'zod';
import { id, instant, out } from '../api/fields';
import { says } from '../api/validation';
import { intervention } from '../interventions/intervention';
import { workBreak } from '../presence/breaks';
import { user } from '../team/user';
import { both, type Localized } from '../text/localized';
import { addMinutes, type Span } from '../time/calendar';

/** Someone who can be booked. */
export const crewMember = user
  .pick({
    id: true,
    name: true,
    phone: true,
    skills: true,
    homeLat: true,
    homeLng: true,
    workingHours: true,
    active: true,
  })
  .extend({
    /** The last day of their longest-running welding qualification. */
    weldsUntil: out.day.nullable(),
  });
export type CrewMember = z.infer<typeof crewMember>;

/** What a calendar block needs of a job, and no more: a week may hold thousands. */
export const booking = intervention
  .pick({
    id: true,
    title: true,
    customerName: true,
    type: true,
    priority: true,
    status: true,
    durationMin: true,
    version: true,
  })
  .extend({
    technicianId: out.id,
    plannedStart: out.instant,
    seen: z.boolean(),
    /** Why the office must look: its technician cannot go on, or work crossed an office change. */
    trouble: z.enum(['halted', 'conflict']).nullable(),
  });
export type PlannedJob = z.infer<typeof booking>;

export const troubleNames: Record<NonNullable<PlannedJob['trouble']>, Localized> = {
  halted: both('Stopped', 'Interrompue'),
  conflict: both('To review', 'À vérifier'),
};

export const absenceKinds = ['leave', 'sickness', 'training', 'other'] as const;
const absenceKind = z.enum(absenceKinds);

export const absence = z.object({
  id: out.id,
  userId: out.id,
  kind: absenceKind,
  start: out.instant,
  end: out.instant,
});
export type Absence = z.infer<typeof absence>;

export const newAbsence = z
  .object({ id: id.optional(), userId: id, kind: absenceKind, start: instant, end: instant })
  .refine(
    ({ start, end }) => start < end,
    says(both('The end must follow the start.', 'La fin doit suivre le début.'), ['end']),
  );
export type NewAbsence = z.infer<typeof newAbsence>;

export const plan = z.object({
  crew: z.array(crewMember),
  jobs: z.array(booking),
  absences: z.array(absence),
  breaks: z.array(workBreak),
});
export type Plan = z.infer<typeof plan>;

/** A plan with the moment and zone in which it is judged. */
export interface Situation extends Plan {
  now: string;
  zone: string;
}

export function spanOf({
  plannedStart,
  durationMin,
}: {
  plannedStart: string;
  durationMin: number;
}): Span {
  return { start: plannedStart, end: addMinutes(plannedStart, durationMin) };
}
