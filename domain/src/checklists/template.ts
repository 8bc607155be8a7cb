import { z } from 'zod';
import { blankable, text } from '../api/fields';
import { says } from '../api/validation';
import { decimalNumber } from '../text/decimal';
import { both } from '../text/localized';
import {
  catalogueCode,
  localized,
  optionalWording,
  refuseRepeatedCodes,
  wording,
} from '../trades/wording';
import { limits, MAX_READING, refuseCrossedLimits } from './limits';

export const itemKinds = ['check', 'reading', 'choice', 'text', 'tick'] as const;
export type ItemKind = (typeof itemKinds)[number];

/** What is asked, before any answer. */
export const question = z.object({
  code: z.string(),
  kind: z.enum(itemKinds),
  labels: localized,
  /** May stay unanswered. */
  optional: z.boolean().optional(),
  unit: z.string().optional(),
  limits: limits.optional(),
  options: z
    .array(z.object({ code: z.string(), labels: localized, fails: z.boolean().optional() }))
    .optional(),
  /** What the technician is told to do on finding a danger. */
  dangerAdvice: localized.optional(),
});
export type Question = z.infer<typeof question>;

export const checklistTemplate = z.object({
  referenceCode: z.string(),
  version: z.number(),
  trade: z.string(),
  names: localized,
  /** Printed with the checklist wherever it is shown. Empty when there is nothing to say. */
  notice: localized,
  showsMeterNumber: z.boolean(),
  items: z.array(question),
  archived: z.boolean(),
});
export type ChecklistTemplate = z.infer<typeof checklistTemplate>;

const bound = blankable(decimalNumber({ min: -MAX_READING, max: MAX_READING, places: 4 }));

const questionInput = z
  .object({
    code: catalogueCode,
    kind: z.enum(itemKinds),
    labels: wording(160),
    optional: z.boolean().optional(),
    unit: text(12).optional(),
    limits: limits
      .extend({ min: bound, max: bound, dangerBelow: bound, dangerFrom: bound })
      .superRefine(refuseCrossedLimits)
      .optional(),
    options: z
      .array(z.object({ code: catalogueCode, labels: wording(80), fails: z.boolean().optional() }))
      .max(20)
      .superRefine(refuseRepeatedCodes)
      .optional(),
    dangerAdvice: optionalWording(400).optional(),
  })
  .refine(
    ({ kind, options = [] }) => kind !== 'choice' || options.length >= 2,
    says(both('A choice needs at least two options.', 'Un choix demande au moins deux options.'), [
      'kind',
    ]),
  );

export const newChecklistTemplate = z.object({
  referenceCode: catalogueCode,
  trade: catalogueCode,
  names: wording(80),
  notice: optionalWording(400).optional(),
  showsMeterNumber: z.boolean().optional(),
  items: z.array(questionInput).min(1).max(100).superRefine(refuseRepeatedCodes),
  archived: z.boolean().optional(),
});
