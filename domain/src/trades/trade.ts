import { z } from 'zod';
import { codes } from '../api/fields';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '../interventions/intervention';
import { repeat, repeatInput } from '../maintenance/repeat';
import { decimalNumber } from '../text/decimal';
import { catalogueCode, localized, refuseRepeatedCodes, wording } from './wording';

export const tradeIcons = [
  'droplets',
  'flame',
  'waves',
  'zap',
  'heater',
  'snowflake',
  'fan',
  'key',
  'window',
  'house',
  'wrench',
  'building',
  'sparkles',
  'hammer',
  'paint',
  'leaf',
  'sun',
  'shield',
  'wifi',
  'bug',
] as const;
export type TradeIconName = (typeof tradeIcons)[number];

/** Each is dark enough to carry a white icon. */
export const tradeColors = {
  navy: '#1E1951',
  orange: '#C4490C',
  teal: '#0F766E',
  brown: '#92400E',
  crimson: '#9F1239',
  blue: '#0369A1',
  cyan: '#0E7490',
  slate: '#475569',
  indigo: '#4338CA',
  brick: '#7C2D12',
  violet: '#6D28D9',
  green: '#166534',
  magenta: '#A21CAF',
} as const;

const named = z.object({
  code: z.string(),
  /** In the caller's language. */
  name: z.string(),
  names: localized,
});

export const jobType = named.extend({
  trade: z.string(),
  durationMin: z.number(),
  skills: z.array(z.string()),
  /** Its checklist's reference code. */
  checklist: z.string().nullable(),
  checklistRequired: z.boolean(),
  /** The price-list codes of its usual parts. */
  materials: z.array(z.string()),
  phrases: z.array(localized),
  repeat: repeat.nullable(),
  archived: z.boolean(),
});
export type JobType = z.infer<typeof jobType>;
export type JobTypeEntry = Omit<JobType, 'name'>;

export const trade = named.extend({
  icon: z.enum(tradeIcons),
  color: z.string(),
  /** The first is the one that a job with no job type asks for. */
  skills: z.array(named.extend({ archived: z.boolean().optional() })),
  /** A checklist that every job of the trade carries. */
  checklist: z.string().nullable(),
  active: z.boolean(),
  jobTypes: z.array(jobType),
});
export type Trade = z.infer<typeof trade>;
export type Skill = Omit<Trade['skills'][number], 'name'>;
export type TradeEntry = Omit<Trade, 'name' | 'skills' | 'jobTypes'> & { skills: Skill[] };

export const newTrade = z.object({
  code: catalogueCode,
  names: wording(60),
  icon: z.enum(tradeIcons),
  color: z.enum(tradeColors),
  skills: z
    .array(z.object({ code: catalogueCode, names: wording(60), archived: z.boolean().optional() }))
    .max(30)
    .superRefine(refuseRepeatedCodes)
    .optional(),
  checklist: catalogueCode.nullish(),
  active: z.boolean().optional(),
});

export const newJobType = z.object({
  code: catalogueCode,
  trade: catalogueCode,
  names: wording(80),
  durationMin: decimalNumber({ min: MIN_DURATION_MIN, max: MAX_DURATION_MIN, places: 0 }),
  skills: codes.optional(),
  checklist: catalogueCode.nullish(),
  checklistRequired: z.boolean().optional(),
  materials: codes.optional(),
  phrases: z.array(wording(400)).max(30).optional(),
  repeat: repeatInput.nullish(),
  archived: z.boolean().optional(),
});
