import { z } from 'zod';
import { role } from '../access/roles';
import {
  blankable,
  codes,
  email,
  id,
  latitude,
  longitude,
  out,
  text,
  timeOfDay,
} from '../api/fields';
import { says } from '../api/validation';
import { both, language } from '../text/localized';

const shift = z
  .object({
    /** Monday is 1. */
    weekday: z.int().min(1).max(7),
    start: timeOfDay,
    end: timeOfDay,
  })
  .refine(
    ({ start, end }) => start < end,
    says(both('The end must follow the start.', 'La fin doit suivre le début.'), ['end']),
  );

export const workingHours = z.array(shift).max(21);
export type WorkingHours = z.infer<typeof workingHours>;

export const user = z.object({
  id: out.id,
  companyId: out.id,
  authSubject: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role,
  skills: z.array(z.string()),
  homeAddress: z.string(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  /** Can be booked and has Today. Always true of a technician. */
  worksInField: z.boolean(),
  workingHours,
  /** Null until chosen: the device then decides on screen, and the company in messages. */
  language: language.nullable(),
  active: z.boolean(),
  /** Null while the invitation is open. */
  joinedAt: out.instant.nullable(),
  invitationExpiresAt: out.instant.nullable(),
  twoFactor: z.boolean(),
});
export type User = z.infer<typeof user>;

export const userFields = z.object({
  name: text(120).optional(),
  phone: blankable(text(40)),
  role,
  skills: codes.optional(),
  homeAddress: text(300).optional(),
  homeLat: latitude.nullish(),
  homeLng: longitude.nullish(),
  worksInField: z.boolean().optional(),
});

export const invitation = userFields.extend({ id: id.optional(), email });
export type Invitation = z.infer<typeof invitation>;

export const userChanges = userFields.extend({ active: z.boolean() }).partial().extend({ id });
export type UserChanges = z.infer<typeof userChanges>;
