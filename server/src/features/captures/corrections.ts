import type { Acting } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { removeBytes } from '../files/storage';
import { recordEvent } from '../interventions/events';
import { holdJobForCorrection } from './admission';
import { addReportEntry } from './capture';

// Everyone corrects their own captures alone, so late work never overwrites a colleague's.

interface Correction {
  id: string;
  interventionId: string;
  at: string;
}

export const deleteCaptureFile: Task<{ fileKey: string }> = {
  name: 'delete_capture_file',
  run: (run, { fileKey }) => removeBytes(run, fileKey),
};

async function releaseFile(acting: Acting, interventionId: string, fileKey: string): Promise<void> {
  const { db } = acting;
  const stillUsed = db
    .selectFrom('photos')
    .select('fileKey')
    .where('interventionId', '=', interventionId)
    .union(
      db
        .selectFrom('signatures')
        .select('imageKey as fileKey')
        .where('interventionId', '=', interventionId),
    )
    .union(
      db
        .selectFrom('reportEntries')
        .select('audioKey as fileKey')
        .where('interventionId', '=', interventionId)
        .where('audioKey', 'is not', null)
        .$castTo<{ fileKey: string }>(),
    );
  const released = await db
    .deleteFrom('files')
    .where('id', '=', fileKey)
    .where('id', 'not in', stillUsed)
    .returning('id')
    .executeTakeFirst();
  if (released) await enqueue(acting, deleteCaptureFile, { fileKey });
}

export async function captionPhoto(
  acting: Acting,
  { id, interventionId, caption }: Correction & { caption: string },
): Promise<void> {
  await holdJobForCorrection(acting, interventionId);
  await acting.db
    .updateTable('photos')
    .set({ caption })
    .where((eb) => eb.and({ id, interventionId, authorId: acting.user.id }))
    .execute();
}

export async function removePhoto(
  acting: Acting,
  { id, interventionId, at }: Correction,
): Promise<void> {
  const job = await holdJobForCorrection(acting, interventionId);
  const photo = await acting.db
    .deleteFrom('photos')
    .where((eb) => eb.and({ id, interventionId, authorId: acting.user.id }))
    .returningAll()
    .executeTakeFirst();
  if (!photo) return;
  await releaseFile(acting, interventionId, photo.fileKey);
  await recordEvent(acting, job, { type: 'photo_removed', facts: { kind: photo.kind }, at });
}

export async function removeReportEntry(
  acting: Acting,
  { id, interventionId, at }: Correction,
): Promise<void> {
  const job = await holdJobForCorrection(acting, interventionId);
  const entry = await acting.db
    .deleteFrom('reportEntries')
    .where((eb) => eb.and({ id, interventionId, authorId: acting.user.id }))
    .returningAll()
    .executeTakeFirst();
  if (!entry) return;
  if (entry.audioKey) await releaseFile(acting, interventionId, entry.audioKey);
  await recordEvent(acting, job, { type: 'report_removed', facts: {}, at });
}

/** Sets an entry's words as they now stand. The first words create it, and none at all remove it. */
export async function writeReportEntry(
  acting: Acting,
  { id, interventionId, at, text }: Correction & { text: string },
): Promise<unknown> {
  const { db, user } = acting;
  const entry = await db
    .selectFrom('reportEntries')
    .select('audioKey')
    .where((eb) => eb.and({ id, interventionId, authorId: user.id }))
    .executeTakeFirst();
  if (!text && !entry?.audioKey) return removeReportEntry(acting, { id, interventionId, at });
  if (!entry) return addReportEntry(acting, { id, interventionId, text, createdAt: at });

  await holdJobForCorrection(acting, interventionId);
  return db
    .updateTable('reportEntries')
    .set({ text: text || null })
    .where('id', '=', id)
    .execute();
}
