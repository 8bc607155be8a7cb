import { can } from '@aplomb/domain/access/roles';
import { found, problems } from '@aplomb/domain/api/problem';
import { fileProblems } from '@aplomb/domain/files/problems';
import type { Acting } from '../../db/tenant';
import { mayReadJob } from '../interventions/access';
import { fieldCopyOf } from '../reports/queries';
import type { FileKind, FileOwner, StoredFile } from './tables';

async function mayRead(acting: Acting, file: StoredFile): Promise<boolean> {
  switch (file.audience) {
    case 'company':
      return true;
    case 'admins':
      return can(acting.user, 'manageRegisters');
    case 'office':
      return can(acting.user, 'seeAllJobs');
    case 'job':
      return file.uploadedBy === acting.user.id || mayReadJob(acting, found(file.interventionId));
    case 'uploader':
      return file.uploadedBy === acting.user.id;
  }
}

export async function readFileFor(acting: Acting, key: string): Promise<StoredFile> {
  const file = await acting.db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', key)
    .executeTakeFirst();
  if (!file) throw problems.notFound();
  if (await mayRead(acting, file)) return file;
  // A technician who follows a report's key gets the copy that has no review link.
  return readFileFor(acting, found(await fieldCopyOf(acting, key)));
}

/** Hands an upload over to a record. A file belongs to one record, so that erasure is exact. */
export async function attachFile(
  acting: Acting,
  key: string,
  kinds: FileKind[],
  owner: FileOwner,
): Promise<void> {
  const file = await readFileFor(acting, key);
  if (!kinds.includes(file.kind)) throw fileProblems.wrongKind();
  const sameOwner =
    file.audience === owner.audience && file.interventionId === (owner.interventionId ?? null);
  if (file.audience !== 'uploader' && !sameOwner) throw fileProblems.taken();
  await acting.db.updateTable('files').set(owner).where('id', '=', file.id).execute();
}
