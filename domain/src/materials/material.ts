import { z } from 'zod';
import { code, id, instant, out } from '../api/fields';
import { decimalText } from '../text/decimal';
import { localized, wording } from '../trades/wording';
import { unit } from './priceList';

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
