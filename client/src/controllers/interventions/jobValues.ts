import { id } from '@aplomb/domain/api/fields';
import { newCustomer } from '@aplomb/domain/customers/customer';
import { newSite } from '@aplomb/domain/customers/site';
import {
  type Intervention,
  newIntervention,
  type Priority,
} from '@aplomb/domain/interventions/intervention';
import { atTime, dayOf, inZone } from '@aplomb/domain/time/calendar';
import type { z } from 'zod';

/** What a new job starts from: an empty slot, a customer's page, or a job to copy or follow. */
export type JobSeed = Partial<Intervention>;

/** Stands for a customer or a site that is typed in place and created on saving. */
export const NEW = '00000000-0000-4000-8000-000000000000';

export interface JobValues {
  customerId: string | null;
  siteId: string | null;
  name: string;
  phone: string;
  email: string;
  consentSms: boolean;
  address: string;
  accessNotes: string;
  type: string;
  jobTypes: string[];
  title: string;
  description: string;
  orderReference: string;
  requiredSkills: string[];
  priority: Priority;
  day: string | null;
  /** The start's time of day. It bears the API's name, so that the API's errors land on it. */
  plannedStart: string | null;
  durationMin: string;
  technicianId: string | null;
}

export const jobEntry = newIntervention.extend({
  customerId: id,
  ...newCustomer.pick({ name: true, phone: true, email: true, consentSms: true }).partial().shape,
  address: newSite.shape.address.optional(),
  accessNotes: newSite.shape.accessNotes,
});
export type JobEntry = z.output<typeof jobEntry>;

export function valuesOf(job: JobSeed, zone: string): JobValues {
  return {
    customerId: job.customerId ?? null,
    siteId: job.siteId ?? null,
    name: '',
    phone: '',
    email: '',
    consentSms: false,
    address: '',
    accessNotes: '',
    type: job.type ?? '',
    jobTypes: job.jobTypes ?? [],
    title: job.title ?? '',
    description: job.description ?? '',
    orderReference: job.orderReference ?? '',
    requiredSkills: job.requiredSkills ?? [],
    priority: job.priority ?? 'normal',
    day: job.plannedStart ? dayOf(job.plannedStart, zone) : null,
    plannedStart: job.plannedStart ? inZone(job.plannedStart, zone).toFormat('HH:mm') : null,
    durationMin: String(job.durationMin ?? 60),
    technicianId: job.technicianId ?? null,
  };
}

export function startOf(
  { day, plannedStart }: Pick<JobValues, 'day' | 'plannedStart'>,
  seed: JobSeed,
  zone: string,
): string | null {
  const before = valuesOf(seed, zone);
  // An untouched start keeps its instant: on the night the clocks go back, a time names two.
  if (day === before.day && plannedStart === before.plannedStart) return seed.plannedStart ?? null;
  return day && plannedStart ? atTime(day, plannedStart, zone) : null;
}

export function entryOf(values: JobValues, seed: JobSeed, zone: string): object {
  const { name, phone, email, consentSms, address, accessNotes, day, ...job } = values;
  return {
    ...job,
    ...(values.customerId === NEW && { name, phone, email, consentSms }),
    ...(values.siteId === NEW && { address, accessNotes }),
    // A day with no time is refused at the time's box, rather than saved with no start.
    plannedStart: startOf(values, seed, zone) ?? (day ? '' : null),
    durationMin: Number(values.durationMin),
  };
}
