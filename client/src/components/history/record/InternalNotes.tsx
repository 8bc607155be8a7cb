import type { Story } from '@aplomb/domain/history/story';
import { dotted } from '@aplomb/domain/text/dotted';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Band, Card, SectionHeading } from '@/components/shared/Card';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { SectionNote } from '@/components/trades/SectionNote';
import { useSession } from '@/context/session';
import { useNoteForm, useNoteRemoval } from '@/controllers/history/useNotes';
import { useFormats } from '@/i18n/useFormats';

function NoteSheet({ jobId, onClose }: { jobId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('record');
  const form = useNoteForm(jobId, onClose);
  return (
    <FormSheet form={form} title={t('newNote')} submitLabel={t('addNote')} onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label={t('note')}
        hint={t('notesHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function InternalNotes({ story: { job, notes, erased } }: { story: Story }): ReactNode {
  const { t } = useTranslation('record');
  const { dateTime } = useFormats();
  const { user } = useSession();
  const remove = useNoteRemoval();
  const [writing, setWriting] = useState(false);
  if (erased) return null;
  return (
    <Card tight>
      <SectionHeading
        title={t('notes')}
        aside={
          <Button
            round
            look="link"
            icon={Plus}
            label={t('newNote')}
            onPress={() => setWriting(true)}
          />
        }
      />
      {notes.length === 0 && <SectionNote text={t('notesHint')} />}
      {notes.map((note) => (
        <Band key={note.id} tint="cream" align="flex-start">
          <Avatar name={note.authorName} size={32} />
          <Column grow gap={2}>
            <Text variant="small">{dotted(note.authorName, dateTime(note.createdAt))}</Text>
            <Text selectable>{note.text}</Text>
          </Column>
          {note.authorId === user.id && (
            <Button
              round
              look="quiet"
              icon={X}
              label={t('removeNote')}
              onPress={() => remove(note)}
            />
          )}
        </Band>
      ))}
      {writing && <NoteSheet jobId={job.id} onClose={() => setWriting(false)} />}
    </Card>
  );
}
