import { z } from 'zod';
import { blankable, day, id, out, requiredText, text } from '../api/fields';
import { fieldProblem } from '../api/problem';
import { both } from '../text/localized';

export const equipment = z.object({
  id: out.id,
  siteId: out.id,
  /** One of `equipmentKinds`, or the firm's own word. */
  kind: z.string(),
  make: z.string(),
  model: z.string(),
  serial: z.string(),
  /** Where it stands on the site. */
  location: z.string(),
  fittedOn: out.day.nullable(),
  warrantyUntil: out.day.nullable(),
  archived: z.boolean(),
});
export type Equipment = z.infer<typeof equipment>;

export const jobEquipment = equipment.extend({ linked: z.boolean() });
export type JobEquipment = z.infer<typeof jobEquipment>;

export const equipmentDetails = z.object({
  id,
  kind: requiredText(80),
  make: text(80).optional(),
  model: text(80).optional(),
  serial: text(80).optional(),
  location: text(120).optional(),
  fittedOn: blankable(day),
  warrantyUntil: blankable(day),
  archived: z.boolean().optional(),
});
export type EquipmentDetails = z.infer<typeof equipmentDetails>;

export const unknownDetails = {
  make: '',
  model: '',
  serial: '',
  location: '',
  fittedOn: null,
  warrantyUntil: null,
  archived: false,
};

export function checkWarranty({
  fittedOn,
  warrantyUntil,
}: Pick<EquipmentDetails, 'fittedOn' | 'warrantyUntil'>): void {
  if (fittedOn && warrantyUntil && warrantyUntil < fittedOn)
    throw fieldProblem(
      'warranty_before_fitting',
      'warrantyUntil',
      both(
        'The warranty ends before the fitted date.',
        'La garantie se termine avant la date de pose.',
      ),
    );
}
