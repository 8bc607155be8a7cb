import { z } from 'zod';
import { out } from '../api/fields';

export const locationFix = z.object({
  id: out.id,
  userId: out.id,
  interventionId: out.id.nullable(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  at: out.instant,
});
export type LocationFix = z.infer<typeof locationFix>;
