import { z } from 'zod';
import {
  blankable,
  id,
  instant,
  latitude,
  longitude,
  out,
  requiredText,
  text,
} from '../api/fields';
import { says } from '../api/validation';
import { both } from '../text/localized';

export const MAX_PHOTOS = 100;

const captured = z.object({ id: out.id, interventionId: out.id, authorId: out.id });

export const photoKind = z.enum(['before', 'after']);

export const photoCaption = text(200);
export const MAX_REPORT_LENGTH = 20_000;
export const reportText = text(MAX_REPORT_LENGTH);
export const recordingSeconds = z.int().min(0).max(7200);

export const photo = captured.extend({
  kind: photoKind,
  fileKey: z.string(),
  caption: z.string(),
  takenAt: out.instant,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Photo = z.infer<typeof photo>;

export const newPhoto = z.object({
  id: id.optional(),
  kind: photoKind,
  fileKey: id,
  caption: photoCaption.optional(),
  takenAt: instant.optional(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
});
export type NewPhoto = z.infer<typeof newPhoto>;

export const reportEntry = captured.extend({
  text: z.string().nullable(),
  audioKey: z.string().nullable(),
  durationSec: z.number().nullable(),
  createdAt: out.instant,
});
export type ReportEntry = z.infer<typeof reportEntry>;

export const newReportEntry = z
  .object({
    id: id.optional(),
    text: blankable(reportText.min(1)),
    audioKey: id.nullish(),
    durationSec: recordingSeconds.nullish(),
    createdAt: instant.optional(),
  })
  .refine(
    (entry) => Boolean(entry.text ?? entry.audioKey),
    says(both('Type or dictate the report.', 'Saisissez ou dictez le compte rendu.'), ['text']),
  );
export type NewReportEntry = z.infer<typeof newReportEntry>;

export const signature = captured.extend({
  signerName: z.string(),
  imageKey: z.string(),
  signedAt: out.instant,
});
export type Signature = z.infer<typeof signature>;

export const newSignature = z.object({
  id: id.optional(),
  signerName: requiredText(120),
  imageKey: id,
  signedAt: instant.optional(),
});
export type NewSignature = z.infer<typeof newSignature>;
