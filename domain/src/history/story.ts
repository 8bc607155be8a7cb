import { z } from 'zod';
import { out } from '../api/fields';
import { timelineEvent } from '../interventions/events';
import { jobRecord } from '../interventions/record';
import { listedJob } from './selection';

export const jobNote = z.object({
  id: out.id,
  interventionId: out.id,
  authorId: out.id,
  authorName: z.string(),
  text: z.string(),
  createdAt: out.instant,
});
export type JobNote = z.infer<typeof jobNote>;

/** All that the office knows of a job. */
export const story = z.object({
  job: jobRecord.extend({ invoiced: z.boolean(), noCharge: z.boolean() }),
  timeline: z.array(timelineEvent),
  notes: z.array(jobNote),
  /** The job that it follows, and those that follow it. */
  related: z.array(listedJob),
  /** The customer's name on the latest report, if they have another today. */
  formerName: z.string().nullable(),
  hasReport: z.boolean(),
  /** Its customer's data has been erased, so nothing more can be done with it. */
  erased: z.boolean(),
});
export type Story = z.infer<typeof story>;

declare module '../interventions/events' {
  interface EventFacts {
    note_added: object;
    note_removed: object;
  }
}
