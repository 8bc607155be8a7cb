import { found, problems } from '@aplomb/domain/api/problem';
import type { JobNote } from '@aplomb/domain/history/story';
import type { Acting, Tenant } from '../../db/tenant';
import { recordEvent } from '../interventions/events';
import { holdJob } from '../interventions/queries';

export function notesOf({ db }: Tenant, interventionId: string): Promise<JobNote[]> {
  return db
    .selectFrom('jobNotes')
    .innerJoin('users', 'users.id', 'jobNotes.authorId')
    .selectAll('jobNotes')
    .select('users.name as authorName')
    .where('interventionId', '=', interventionId)
    .orderBy('jobNotes.createdAt')
    .execute();
}

export async function addNote(
  acting: Acting,
  input: Pick<JobNote, 'interventionId' | 'text'>,
): Promise<JobNote> {
  const job = await holdJob(acting, input.interventionId);
  const note = await acting.db
    .insertInto('jobNotes')
    .values(input)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordEvent(acting, job, { type: 'note_added', facts: {} });
  return { ...note, authorName: acting.user.name };
}

export async function removeNote(
  acting: Acting,
  { id, interventionId }: Pick<JobNote, 'id' | 'interventionId'>,
): Promise<Record<string, never>> {
  const job = await holdJob(acting, interventionId);
  const removed = await acting.db
    .deleteFrom('jobNotes')
    .where((eb) => eb.and({ id, interventionId }))
    .returning('authorId')
    .executeTakeFirst();
  if (found(removed).authorId !== acting.user.id) throw problems.forbidden();
  await recordEvent(acting, job, { type: 'note_removed', facts: {} });
  return {};
}
