import { noteEndpoints } from '@aplomb/domain/history/endpoints';
import type { JobNote } from '@aplomb/domain/history/story';
import { useTranslation } from 'react-i18next';
import { change } from '@/api/queries';
import { confirm } from '@/context/feedback';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';

export function useNoteForm(
  interventionId: string,
  onDone: () => void,
): EntryForm<{ text: string }> {
  return useEntryForm({
    schema: noteEndpoints.add.input,
    initial: { text: '' },
    toInput: ({ text }) => ({ interventionId, text }),
    save: (note) => change(noteEndpoints.add, note).then(onDone),
  });
}

export function useNoteRemoval(): (note: JobNote) => Promise<void> {
  const { t } = useTranslation(['record', 'common']);
  return async ({ id, interventionId, text }) => {
    const agreed = await confirm({
      title: t('removeNoteTitle'),
      body: text,
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (agreed) await change(noteEndpoints.remove, { id, interventionId });
  };
}
