import { z } from 'zod';
import { code, day, flag, id, instant, out, text } from '../api/fields';
import { intervention, outcome, priority, status } from '../interventions/intervention';

/** A visit to the same site for the same trade, within this many days, is a return visit. */
export const RETURN_DAYS = 30;

const dayOrInstant = z.union([day, instant]);

/** What the list, its figures and its exports are all narrowed by. */
export const selection = z.object({
  q: text(200).optional(),
  /** Jobs planned for this day. */
  date: day.optional(),
  from: dayOrInstant.optional(),
  /** Included: a day counts to its end. */
  to: dayOrInstant.optional(),
  customerId: id.optional(),
  siteId: id.optional(),
  equipmentId: id.optional(),
  technicianId: id.optional(),
  type: code.optional(),
  status: status.optional(),
  priority: priority.optional(),
  outcome: outcome.optional(),
  nonCompliant: flag.optional(),
  /** Completed, to be charged, and on no invoice yet. For the office. */
  toInvoice: flag.optional(),
});
export type Selection = z.infer<typeof selection>;

export const listedJob = intervention.extend({
  /** Its place in the history: its planned start or, with none, when it was logged. */
  listedAt: out.instant,
  /** Left out for technicians. */
  invoiced: z.boolean().optional(),
  /** The words around the search's match, unless that is in the number, title or customer. */
  excerpt: z.string().optional(),
});
export type ListedJob = z.infer<typeof listedJob>;

export const figures = z.object({
  count: z.number(),
  medianOnSiteMin: z.number().nullable(),
  /** From logging a job to arriving on site. */
  medianResponseMin: z.number().nullable(),
  /** Between 0 and 1, among the completed jobs. */
  returnShare: z.number().nullable(),
  rating: z.number().nullable(),
  reviews: z.number(),
  months: z.array(z.object({ month: out.day, type: z.string(), count: z.number() })),
});
export type Figures = z.infer<typeof figures>;
