import type { Acting } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { attachFile } from '../files/access';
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

/**
 * Sets an entry's words, and its recording if one is given, as they now stand. The first of either
 * creates the entry, and having neither removes it.
 */
export async function writeReportEntry(
  acting: Acting,
  { id, interventionId, at, text }: Correction & { text: string },
  sound?: { audioKey: string; durationSec: number },
): Promise<unknown> {
  const { db, user } = acting;
  const before = await db
    .selectFrom('reportEntries')
    .select('audioKey')
    .where((eb) => eb.and({ id, interventionId, authorId: user.id }))
    .executeTakeFirst();
  if (!text && !sound && !before?.audioKey)
    return removeReportEntry(acting, { id, interventionId, at });
  const content = { text: text || null, ...sound };
  if (!before) return addReportEntry(acting, { id, interventionId, ...content, createdAt: at });

  await holdJobForCorrection(acting, interventionId);
  if (sound)
    await attachFile(acting, sound.audioKey, ['audio'], { audience: 'job', interventionId });
  await db.updateTable('reportEntries').set(content).where('id', '=', id).execute();
  if (sound && before.audioKey) await releaseFile(acting, interventionId, before.audioKey);
}
