import { z } from 'zod';
import { code, codes, day, id, instant, out, text } from '../api/fields';

export const statuses = [
  'draft',
  'scheduled',
  'en_route',
  'in_progress',
  'completed',
  'postponed',
  'cancelled',
] as const;
export const status = z.enum(statuses);
export type Status = z.infer<typeof status>;

export const outcomes = ['resolved', 'temporary_fix', 'part_needed', 'quote_needed'] as const;
export const outcome = z.enum(outcomes);
export type Outcome = z.infer<typeof outcome>;

export const priority = z.enum(['normal', 'emergency']);
export type Priority = z.infer<typeof priority>;

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 24 * 60;

export const intervention = z.object({
  id: out.id,
  companyId: out.id,
  number: z.string(),
  title: z.string(),
  customerId: out.id,
  customerName: z.string(),
  siteId: out.id,
  siteAddress: z.string(),
  technicianId: out.id.nullable(),
  technicianName: z.string().nullable(),
  /** The code of the leading trade. */
  type: z.string(),
  /** The codes of its job types, from one trade or several. */
  jobTypes: z.array(z.string()),
  requiredSkills: z.array(z.string()),
  priority,
  status,
  plannedStart: out.instant.nullable(),
  durationMin: z.number(),
  dueBy: out.day.nullable(),
  description: z.string(),
  orderReference: z.string(),
  postponeReason: z.string().nullable(),
  cancelReason: z.string().nullable(),
  followsId: out.id.nullable(),
  seenAt: out.instant.nullable(),
  enRouteAt: out.instant.nullable(),
  arrivedAt: out.instant.nullable(),
  completedAt: out.instant.nullable(),
  onSiteMin: z.number().nullable(),
  outcome: outcome.nullable(),
  nonCompliant: z.boolean(),
  reportPdfKey: z.string().nullable(),
  /** Rises with every change to the plan or the status. */
  version: z.number(),
  createdAt: out.instant,
});
export type Intervention = z.infer<typeof intervention> & {
  /** Outside the schema, so that only the office's answers, which declare them, carry them. */
  invoiced?: boolean;
  noCharge?: boolean;
};

export const newIntervention = z.object({
  id: id.optional(),
  /** The site's customer, if left out. */
  customerId: id.optional(),
  siteId: id,
  technicianId: id.nullish(),
  title: text(120).optional(),
  type: code,
  jobTypes: codes.max(10).optional(),
  requiredSkills: codes.optional(),
  priority: priority.optional(),
  plannedStart: instant.nullish(),
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN).optional(),
  dueBy: day.nullish(),
  description: text(12_000).optional(),
  orderReference: text(80).optional(),
  followsId: id.nullish(),
});
export type NewIntervention = z.infer<typeof newIntervention>;

export const interventionChanges = newIntervention
  .omit({ followsId: true })
  .partial()
  .extend({
    id,
    version: z.int32().optional(),
    status: status
      .optional()
      .describe('Follows from the plan. Any other is refused: use `/status`.'),
  });
export type InterventionChanges = z.infer<typeof interventionChanges>;

export const statusMove = z.object({
  status,
  /** When it happened on the device. */
  at: instant.optional(),
  postponeReason: text(500).nullish(),
  cancelReason: text(500).optional(),
  plannedStart: instant.nullish(),
  outcome: outcome.optional(),
  version: z.int32().optional(),
});
export type StatusMove = z.infer<typeof statusMove>;

export const warning = z.object({ code: z.string(), detail: z.string() });
export const savedIntervention = intervention.extend({ warnings: z.array(warning) });
export type SavedIntervention = z.infer<typeof savedIntervention>;
