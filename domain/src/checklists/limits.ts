import { z } from 'zod';
import { says } from '../api/validation';
import { both, type Localized } from '../text/localized';

export const MAX_READING = 999_999_999;

/** Outside `min` and `max` a reading warns. Past the other two it is a danger. */
export const limits = z.object({
  min: z.number().nullish(),
  max: z.number().nullish(),
  /** The maximum itself already warns, as 10 ppm of carbon monoxide does. */
  maxExcluded: z.boolean().optional(),
  dangerBelow: z.number().nullish(),
  dangerFrom: z.number().nullish(),
});
export type Limits = z.infer<typeof limits>;

export const level = z.enum(['ok', 'warning', 'danger']);
type Level = z.infer<typeof level>;

/** Null for a reading that has no limits, such as a meter's index. */
export function levelOf(
  value: number,
  { min, max, maxExcluded, dangerBelow, dangerFrom }: Limits = {},
): Level | null {
  if ((min ?? max ?? dangerBelow ?? dangerFrom) == null) return null;
  if (value < (dangerBelow ?? -Infinity) || value >= (dangerFrom ?? Infinity)) return 'danger';
  const outside = value < (min ?? -Infinity) || value > (max ?? Infinity);
  return outside || (maxExcluded && value === max) ? 'warning' : 'ok';
}

export function refuseCrossedLimits(
  { min, max, dangerBelow, dangerFrom }: Limits,
  context: z.RefinementCtx,
): void {
  const refuse = (field: keyof Limits, text: Localized): void =>
    context.addIssue({ code: 'custom', ...says(text, [field]) });
  const inside = both(
    'A danger limit must lie outside the expected values.',
    'Un seuil de danger doit se situer hors des valeurs attendues.',
  );
  if ((min ?? -Infinity) > (max ?? Infinity))
    refuse(
      'max',
      both('The maximum is below the minimum.', 'Le maximum est inférieur au minimum.'),
    );
  if ((dangerBelow ?? -Infinity) > (min ?? max ?? Infinity)) refuse('dangerBelow', inside);
  if ((dangerFrom ?? Infinity) < (max ?? min ?? dangerBelow ?? -Infinity))
    refuse('dangerFrom', inside);
}
