import { bookedStatuses, isUnderWay } from '../interventions/status';
import { addMinutes, dayOf, later } from '../time/calendar';
import type { FieldJob } from './days';

export interface Agenda {
  /** Emergencies first, then the job under way, then by the hour. */
  toDo: FieldJob[];
  /** Planned for an earlier day, and never started. */
  overdue: FieldJob[];
  /** Completed, cancelled, or handed back to the office. */
  over: FieldJob[];
}

const EMERGENCY_NOTICE_MIN = 60;

const isToDo = (job: FieldJob): boolean => bookedStatuses.includes(job.status) && !job.haltedAt;
const isEmergency = (job: FieldJob): boolean => job.priority === 'emergency';
const byStart = (a: FieldJob, b: FieldJob): number =>
  (a.plannedStart ?? '').localeCompare(b.plannedStart ?? '');

function byUrgency(a: FieldJob, b: FieldJob): number {
  const urgency = (job: FieldJob): number =>
    2 * Number(isEmergency(job)) + Number(isUnderWay(job.status));
  return urgency(b) - urgency(a) || byStart(a, b);
}

function dayShown(job: FieldJob, today: string, zone: string): string {
  const moment = job.completedAt ?? job.plannedStart;
  if (!moment || isUnderWay(job.status)) return today;
  if (!isToDo(job) || !isEmergency(job)) return dayOf(moment, zone);
  // Midnight hides no emergency: neither one left from yesterday, nor one due just after it.
  return later(dayOf(addMinutes(moment, -EMERGENCY_NOTICE_MIN), zone), today);
}

export function agendaOf(jobs: FieldJob[], day: string, today: string, zone: string): Agenda {
  const ofDay = jobs.filter((job) => dayShown(job, today, zone) === day);
  const past = day === today ? jobs.filter((job) => dayShown(job, today, zone) < today) : [];
  return {
    toDo: ofDay.filter(isToDo).sort(byUrgency),
    overdue: past.filter(isToDo).sort(byStart),
    over: ofDay.filter((job) => !isToDo(job)).sort(byStart),
  };
}

/** Where the technician has been today and still has to go, by the hour. */
export function stopsOf(jobs: FieldJob[], today: string, zone: string): FieldJob[] {
  const { toDo, over } = agendaOf(jobs, today, today, zone);
  return [...toDo, ...over.filter(({ arrivedAt }) => arrivedAt)].sort(byStart);
}

/** When these jobs end if they are done one after another, none before its planned start. */
export function expectedEnd(toDo: FieldJob[], now: string): string {
  return [...toDo].sort(byStart).reduce((freeAt, job) => {
    const start = job.arrivedAt ?? later(freeAt, job.plannedStart ?? freeAt);
    return later(freeAt, addMinutes(start, job.durationMin));
  }, now);
}
