import { z } from 'zod';
import { out } from '../api/fields';
import { jobRecord } from '../interventions/record';
import { workBreak } from '../presence/breaks';
import { conflict } from './conflict';

export const DAYS_AHEAD = 7;

const fieldJob = jobRecord.extend({
  /** When its technician told the office that they cannot go on. */
  haltedAt: out.instant.nullish(),
  /** The site's latest completed visit, among those that this person may read. */
  lastVisit: z.object({ completedAt: out.instant, summary: z.string() }).nullish(),
});
export type FieldJob = z.infer<typeof fieldJob>;

export const fieldDays = z.object({
  /** The last day that this copy covers. */
  lastDay: out.day,
  jobs: z.array(fieldJob),
  breaks: z.array(workBreak),
  conflicts: z.array(conflict),
});
export type FieldDays = z.infer<typeof fieldDays>;
