import { z } from 'zod';
import { both } from '../text/localized';
import { says } from './validation';

// Input schemas carry no `.default()`: it would survive `.partial()` and reset a field on PATCH.

const plausibleYear = (value: string): boolean => value >= '1900' && value < '2200';
const implausibleYear = says(both('Check the year.', 'Vérifiez l’année.'));

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const day = z.iso.date().refine(plausibleYear, implausibleYear);
export const timeOfDay = z.iso.time({ precision: -1 });
export const instant = z
  .string()
  // ISO 8601 may leave out the seconds, and the colon of the offset.
  .overwrite((value) =>
    value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .check(z.iso.datetime({ offset: true }))
  .refine(plausibleYear, implausibleYear)
  .transform((value) => new Date(value).toISOString());
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const email = z.string().trim().toLowerCase().max(254).check(z.email());

/** A yes or no that may also arrive as text, in a query. */
export const flag = z.union([z.boolean(), z.stringbool()]);

const VISIBLE = /[^\s\p{Cf}]/u;

export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((value) => (VISIBLE.test(value) ? value : ''))
    .max(maxLength)
    .refine(
      (value) => !/[\0\p{Surrogate}]/u.test(value),
      says(
        both(
          'This text holds an unreadable character.',
          'Ce texte contient un caractère illisible.',
        ),
      ),
    );
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1);
}

export const code = requiredText(80);
export const codes = z.array(code).max(100);

const blank = z
  .string()
  .trim()
  .max(0)
  .transform(() => null);
type Blankable<T extends z.ZodType> = z.ZodOptional<
  z.ZodNullable<z.ZodUnion<readonly [T, typeof blank]>>
>;

/** An optional value that an empty box clears. */
export function blankable<T extends z.ZodType>(schema: T): Blankable<T> {
  return z.union([schema, blank]).nullish();
}

/** The same kinds in answers, where they are described but need no checking. */
export const out = {
  id: z.string().meta({ format: 'uuid' }),
  instant: z.string().meta({ format: 'date-time' }),
  day: z.string().meta({ format: 'date' }),
};
