import type { Priority } from '../interventions/intervention';
import { bookedStatuses } from '../interventions/status';
import { spanBlocked } from '../presence/breaks';
import { addMinutes, dayOf, later, overlaps, type Span } from '../time/calendar';
import { type CrewMember, type PlannedJob, type Situation, spanOf } from './plan';

/** A job that is looking for a technician. */
export interface Need {
  id?: string;
  plannedStart: string;
  durationMin: number;
  requiredSkills: string[];
  priority: Priority;
}

export type Engagement =
  { kind: 'absent' | 'on_break'; span: Span } | { kind: 'booked'; span: Span; job: PlannedJob };
export type Obstacle =
  Engagement | { kind: 'inactive' | 'unqualified' } | { kind: 'unskilled'; skills: string[] };

const WELDING = 'welding';
const OVERRUN_MIN = 15;

/** Work in progress holds its technician now as well, even if it began early or is running late. */
function spansHeld(job: PlannedJob, now: string): Span[] {
  const planned = spanOf(job);
  if (job.status !== 'in_progress') return [planned];
  if (now < planned.start) return [spanOf({ ...job, plannedStart: now }), planned];
  return [{ ...planned, end: later(planned.end, addMinutes(now, OVERRUN_MIN)) }];
}

/** Everything that takes up a person's time, apart from the job being planned. */
export function engagementsOf(
  userId: string,
  { jobs, absences, breaks, now, zone }: Situation,
  exceptJobId?: string,
): Engagement[] {
  const own = jobs.filter(
    (job) =>
      job.technicianId === userId && job.id !== exceptJobId && bookedStatuses.includes(job.status),
  );
  return [
    ...absences
      .filter((span) => span.userId === userId)
      .map((span) => ({ kind: 'absent' as const, span })),
    ...breaks
      .filter((pause) => pause.userId === userId && !pause.end)
      .map((pause) => ({ kind: 'on_break' as const, span: spanBlocked(pause, now, zone) })),
    ...own.flatMap((job) =>
      spansHeld(job, now).map((span) => ({ kind: 'booked' as const, span, job })),
    ),
  ];
}

function clashes(userId: string, need: Need, situation: Situation): Engagement[] {
  const slot = spanOf(need);
  const met = engagementsOf(userId, situation, need.id).filter(({ span }) => overlaps(span, slot));
  // A job begun early has two spans, and is named once.
  const byCause = new Map(met.map((clash) => [clash.kind === 'booked' ? clash.job : clash, clash]));
  return [...byCause.values()];
}

/** Why this person is not the one for the job, the most lasting reason first. */
export function obstaclesFor(person: CrewMember, need: Need, situation: Situation): Obstacle[] {
  const obstacles: Obstacle[] = [];
  if (!person.active) obstacles.push({ kind: 'inactive' });

  const skills = need.requiredSkills.filter((skill) => !person.skills.includes(skill));
  if (skills.length > 0) obstacles.push({ kind: 'unskilled', skills });
  if (
    need.requiredSkills.includes(WELDING) &&
    (person.weldsUntil ?? '') < dayOf(need.plannedStart, situation.zone)
  )
    obstacles.push({ kind: 'unqualified' });

  return [...obstacles, ...clashes(person.id, need, situation)];
}
