import { Decimal } from 'decimal.js';
import { z } from 'zod';
import { blankable, code, id, instant, out } from '../api/fields';
import { decimalNumber, decimalText } from '../text/decimal';
import type { Language } from '../text/localized';
import { formatsFor } from '../time/formats';
import { localized, wording } from '../trades/wording';
import { unit, unitNames } from './priceList';

export const MAX_MATERIALS = 200;
export const MAX_LABOUR_MIN = 100 * 60;

/** A line of what was used. It holds no price: billing finds that by `code`. */
export const material = z.object({
  id: out.id,
  /** Its price-list entry. Null for a free line. */
  code: z.string().nullable(),
  names: localized,
  /** A decimal, such as `"1.5"`. */
  quantity: z.string(),
  unit,
  authorId: out.id,
  createdAt: out.instant,
});
export type Material = z.infer<typeof material>;

export const materialLine = z.object({
  id,
  code: code.nullish(),
  names: wording(160),
  quantity: decimalText({ min: 0.001, max: 100_000, places: 3 }),
  unit,
  at: instant.optional(),
});
export type MaterialLine = z.infer<typeof materialLine>;

export const labour = z.object({ minutes: z.number(), authorId: out.id });
export type Labour = z.infer<typeof labour>;

/** The labour to report and to bill: the technician's correction, or else the time on site. */
export function labourMinutes(job: { labour: Labour | null; onSiteMin: number | null }): number {
  return job.labour?.minutes ?? job.onSiteMin ?? 0;
}

/** Hours and minutes as typed, in minutes. */
export const typedLabour = z
  .object({
    hours: blankable(decimalNumber({ min: 0, max: 72, places: 2 })),
    minutes: blankable(decimalNumber({ min: 0, max: 1440, places: 0 })),
  })
  .transform(({ hours, minutes }) => Math.round((hours ?? 0) * 60 + (minutes ?? 0)));

/** One more or one less. Null when nothing would be left. */
export function stepQuantity(quantity: string, by: 1 | -1): string | null {
  const stepped = new Decimal(quantity).plus(by);
  return stepped.gt(0) ? stepped.toFixed() : null;
}

export function describeQuantity(
  line: Pick<Material, 'quantity' | 'unit'>,
  language: Language,
): string {
  return `${formatsFor(language, 'utc').number(line.quantity)} ${unitNames[line.unit][language]}`;
}
