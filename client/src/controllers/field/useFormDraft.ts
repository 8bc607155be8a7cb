import { useEffect } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useSession } from '@/context/session';
import { draftAt, dropDrafts, isAt, keepDraft } from '@/offline/drafts';
import type { EntryForm } from '../shared/useEntryForm';

/** A job's form that was open when the app died has its text back when it is next opened. */
export function useFormDraft<Values extends FieldValues>(
  { control, reset, dirty }: EntryForm<Values>,
  jobId: string | null,
  name: string,
): void {
  const userId = useSession().user.id;
  const values = useWatch({ control });

  useEffect(() => {
    const left = draftAt<Values>({ userId, jobId, name });
    if (left) reset(left, { keepDefaultValues: true });
    return () => dropDrafts(isAt({ userId, jobId, name }));
  }, [userId, jobId, name, reset]);

  useEffect(() => {
    if (dirty) keepDraft({ userId, jobId, name }, values);
    else dropDrafts(isAt({ userId, jobId, name }));
  }, [userId, jobId, name, dirty, values]);
}
