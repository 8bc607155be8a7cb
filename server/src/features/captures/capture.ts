import {
  MAX_PHOTOS,
  type NewPhoto,
  type NewReportEntry,
  type NewSignature,
  type Photo,
  type ReportEntry,
  type Signature,
} from '@aplomb/domain/interventions/captures';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import type { Acting } from '../../db/tenant';
import { attachFile } from '../files/access';
import { deviceTime, recordEvent } from '../interventions/events';
import { holdJobForCapture } from './admission';

type ForJob<Capture> = Capture & { interventionId: string };

export async function addPhoto(acting: Acting, input: ForJob<NewPhoto>): Promise<Photo> {
  const { interventionId, kind } = input;
  const { job } = await holdJobForCapture(acting, interventionId, input.takenAt);
  const taken = await acting.db
    .selectFrom('photos')
    .select('id')
    .where('interventionId', '=', interventionId)
    .execute();
  if (taken.length >= MAX_PHOTOS) throw jobProblems.tooManyPhotos();

  await attachFile(acting, input.fileKey, ['image'], { audience: 'job', interventionId });
  const at = deviceTime(acting, input.takenAt);
  const photo = await acting.db
    .insertInto('photos')
    .values({ ...input, takenAt: at })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordEvent(acting, job, { type: 'photo_added', facts: { kind }, at });
  return photo;
}

export async function addReportEntry(
  acting: Acting,
  input: ForJob<NewReportEntry>,
): Promise<ReportEntry> {
  const { interventionId, audioKey } = input;
  const { job } = await holdJobForCapture(acting, interventionId, input.createdAt);
  if (audioKey) await attachFile(acting, audioKey, ['audio'], { audience: 'job', interventionId });
  const at = deviceTime(acting, input.createdAt);
  const entry = await acting.db
    .insertInto('reportEntries')
    .values({ ...input, createdAt: at })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordEvent(acting, job, {
    type: 'report_added',
    facts: { durationSec: entry.durationSec },
    at,
  });
  return entry;
}

export async function addSignature(
  acting: Acting,
  input: ForJob<NewSignature>,
): Promise<Signature> {
  const { interventionId } = input;
  const { job } = await holdJobForCapture(acting, interventionId, input.signedAt);
  await attachFile(acting, input.imageKey, ['image'], { audience: 'job', interventionId });
  const at = deviceTime(acting, input.signedAt);
  const signature = await acting.db
    .insertInto('signatures')
    .values({ ...input, signedAt: at })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordEvent(acting, job, { type: 'signed', facts: {}, note: input.signerName, at });
  return signature;
}
