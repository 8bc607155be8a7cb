import { pointAt } from '../addresses/place';
import { awaitsArrival } from '../interventions/status';
import { overlaps, type Span } from '../time/calendar';
import type { PinnedJob } from './endpoints';
import { nextQuarterHour } from './freeSlots';
import type { Need } from './obstacles';
import { type PlannedJob, type Situation, spanOf } from './plan';
import { type Position, suggestTechnicians } from './suggestions';

function movable(technicianId: string, emergency: Need, jobs: PlannedJob[]): PlannedJob[] {
  return jobs
    .filter(
      (job) =>
        job.technicianId === technicianId &&
        job.id !== emergency.id &&
        job.priority === 'normal' &&
        awaitsArrival(job.status),
    )
    .sort((a, b) => a.plannedStart.localeCompare(b.plannedStart));
}

/** The technician's jobs that an emergency lands on. Work that has begun stays where it is. */
export function displacedBy(
  emergency: Need,
  technicianId: string,
  jobs: PlannedJob[],
): PlannedJob[] {
  return movable(technicianId, emergency, jobs).filter((job) =>
    overlaps(spanOf(job), spanOf(emergency)),
  );
}

/** The displaced jobs at their new times, with those that they push back in turn. */
export function shiftedBy(emergency: Need, technicianId: string, jobs: PlannedJob[]): PlannedJob[] {
  const taken: Span = spanOf(emergency);
  const shifted: PlannedJob[] = [];
  for (const job of movable(technicianId, emergency, jobs)) {
    if (!overlaps(spanOf(job), taken)) continue;
    const moved = { ...job, plannedStart: nextQuarterHour(taken.end) };
    taken.end = spanOf(moved).end;
    shifted.push(moved);
  }
  return shifted;
}

/** Each job with the nearest colleague who is at work, free and able. The others are left out. */
export function handedOver(
  displaced: PlannedJob[],
  details: PinnedJob[],
  situation: Situation,
  positions: Position[],
): PlannedJob[] {
  const handed: PlannedJob[] = [];
  for (const job of displaced) {
    const detail = details.find(({ id }) => id === job.id);
    if (!detail) continue;
    const colleagues = {
      ...situation,
      crew: situation.crew.filter(({ id }) => id !== job.technicianId),
      jobs: [...situation.jobs, ...handed],
    };
    const best = suggestTechnicians(
      { ...detail, ...job },
      pointAt(detail.lat, detail.lng),
      colleagues,
      positions,
    ).offered.find(({ outsideHours, busyWith }) => !outsideHours && !busyWith);
    if (best) handed.push({ ...job, technicianId: best.person.id });
  }
  return handed;
}
