import { z } from 'zod';
import { decimalNumber, decimalText } from '../text/decimal';
import { both, type Localized } from '../text/localized';
import { catalogueCode, localized, wording } from '../trades/wording';

/** The two entries that every price list has. */
export const LABOUR_CODE = 'labour';
export const TRAVEL_CODE = 'travel';

export const units = ['piece', 'm', 'm2', 'kg', 'l', 'h', 'flat'] as const;
export const unit = z.enum(units);
export type Unit = z.infer<typeof unit>;

/** As written after a quantity. */
export const unitNames: Record<Unit, Localized> = {
  piece: both('pc', 'u'),
  m: both('m', 'm'),
  m2: both('m²', 'm²'),
  kg: both('kg', 'kg'),
  l: both('L', 'L'),
  h: both('h', 'h'),
  flat: both('flat rate', 'forfait'),
};

/** An entry as technicians get it, with no price. */
export const part = z.object({
  code: z.string(),
  names: localized,
  /** Null for what serves every trade. */
  trade: z.string().nullable(),
  unit,
});
export type Part = z.infer<typeof part>;

export const priceItem = part.extend({
  /** Excluding VAT, such as `"12.40"`. */
  unitPrice: z.string(),
  vatRate: z.number(),
  archived: z.boolean(),
});
export type PriceItem = z.infer<typeof priceItem>;

export const newPriceItem = z.object({
  code: catalogueCode,
  names: wording(160),
  trade: catalogueCode.nullish(),
  unit,
  unitPrice: decimalText({ min: 0, max: 1_000_000, places: 2 }),
  vatRate: decimalNumber({ min: 0, max: 100, places: 2 }),
  archived: z.boolean().optional(),
});

export function isRate({ code }: Pick<Part, 'code'>): boolean {
  return code === LABOUR_CODE || code === TRAVEL_CODE;
}
