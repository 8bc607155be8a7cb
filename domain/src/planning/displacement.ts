import { overlaps, type Span } from '../time/calendar';
import { nextQuarterHour } from './freeSlots';
import type { Need } from './obstacles';
import { type PlannedJob, spanOf } from './plan';

function movable(technicianId: string, emergency: Need, jobs: PlannedJob[]): PlannedJob[] {
  const notBegun = (job: PlannedJob): boolean =>
    job.status === 'scheduled' || job.status === 'en_route';
  return jobs
    .filter(
      (job) =>
        job.technicianId === technicianId &&
        job.id !== emergency.id &&
        job.priority === 'normal' &&
        notBegun(job),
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
