import { z } from 'zod';
import { code, id, instant, out, text } from '../api/fields';
import type { Language } from '../text/localized';
import { refuseRepeatedCodes } from '../trades/wording';
import { level } from './limits';
import { type ChecklistTemplate, checklistTemplate, question } from './template';

const result = z.enum(['ok', 'nok', 'na']);
export type Result = z.infer<typeof result>;

export const severities = ['minor', 'major', 'danger'] as const;
export const severity = z.enum(severities);
export type Severity = z.infer<typeof severity>;

const checklistOutcome = z.enum(['compliant', 'non_compliant']);
export type ChecklistOutcome = z.infer<typeof checklistOutcome>;

export const itemAnswer = z.object({
  /** Null until answered. */
  result: result.nullable(),
  /** A reading's number, a choice's option code, or a text. */
  value: z.union([z.number(), z.string()]).nullable(),
  level: level.nullable(),
  comment: z.string(),
  severity: severity.nullable(),
  /** One of the job's photos. */
  photoId: out.id.nullable(),
  authorId: out.id.nullable(),
  answeredAt: out.instant.nullable(),
});
export type ItemAnswer = z.infer<typeof itemAnswer>;

const checklistItem = question.extend({
  ...itemAnswer.shape,
  /** In the caller's language. */
  label: z.string(),
  /** The same reading at the site's last visit. */
  previous: z.object({ value: z.number(), at: out.instant }).nullable(),
  /** Colleagues' answers to the same item, kept beside the one that counts. */
  otherAnswers: z.array(itemAnswer),
});
export type ChecklistItem = z.infer<typeof checklistItem>;

export const instrumentChoice = z.object({
  id: out.id,
  name: z.string(),
  serial: z.string(),
  lastCalibration: out.day,
  nextCalibration: out.day,
});
export type InstrumentChoice = z.infer<typeof instrumentChoice>;

/** A job's own copy of a checklist. It needs nothing from the catalogue to be shown or judged. */
export const jobChecklist = checklistTemplate.omit({ archived: true }).extend({
  id: out.id.optional(),
  interventionId: out.id.optional(),
  required: z.boolean(),
  items: z.array(checklistItem),
  instrumentId: out.id.nullable(),
  /** The instrument and its calibration as they stood when it was named. */
  instrument: instrumentChoice.nullable(),
  /** Null while nothing has failed and nothing can be said to have passed. */
  outcome: checklistOutcome.nullable(),
  completedAt: out.instant.nullable(),
});
export type JobChecklist = z.infer<typeof jobChecklist>;

const givenAnswer = z.object({
  code,
  result: result.nullish(),
  value: z.union([text(2000), z.number(), z.boolean()]).nullish(),
  comment: text(2000).nullish(),
  severity: severity.nullish(),
  photoId: id.nullish(),
});
export type GivenAnswer = z.infer<typeof givenAnswer>;

export const checklistAnswers = z.object({
  referenceCode: code,
  /** The version that the device holds. */
  version: z.int32().min(1).optional(),
  /** Items left out keep their answers. */
  items: z.array(givenAnswer).max(200).superRefine(refuseRepeatedCodes),
  instrumentId: id.nullish(),
  at: instant.optional(),
});
export type ChecklistAnswers = z.infer<typeof checklistAnswers>;

const unanswered: ItemAnswer = {
  result: null,
  value: null,
  level: null,
  comment: '',
  severity: null,
  photoId: null,
  authorId: null,
  answeredAt: null,
};

export function blankChecklist(
  template: Omit<ChecklistTemplate, 'archived'> & { required: boolean },
  language: Language,
): JobChecklist {
  return {
    ...template,
    items: template.items.map((item) => ({
      ...item,
      ...unanswered,
      label: item.labels[language],
      previous: null,
      otherAnswers: [],
    })),
    instrumentId: null,
    instrument: null,
    outcome: null,
    completedAt: null,
  };
}

export function isOverdue(instrument: InstrumentChoice, day: string): boolean {
  return instrument.nextCalibration < day;
}
