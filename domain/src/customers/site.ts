import { z } from 'zod';
import { precision } from '../addresses/place';
import { blankable, id, latitude, longitude, out, requiredText, text } from '../api/fields';

export const site = z.object({
  id: out.id,
  companyId: out.id,
  customerId: out.id,
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Null when the address could not be placed. */
  precision: precision.nullable(),
  accessNotes: z.string(),
  gasMeterNumber: z.string().nullable(),
  contactName: z.string(),
  contactPhone: z.string().nullable(),
});
export type Site = z.infer<typeof site>;

export const newSite = z.object({
  id: id.optional(),
  customerId: id,
  address: requiredText(500),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  precision: precision.nullish(),
  accessNotes: text(2000).optional(),
  gasMeterNumber: blankable(requiredText(60)),
  contactName: text(120).optional(),
  contactPhone: blankable(text(40)),
});
export type NewSite = z.infer<typeof newSite>;

export const siteChanges = newSite.omit({ customerId: true }).partial().extend({ id });
export type SiteChanges = z.infer<typeof siteChanges>;
