import { problems } from '@aplomb/domain/api/problem';
import { fileEndpoints, MAX_FILE_BYTES } from '@aplomb/domain/files/endpoints';
import { letterheadEndpoints } from '@aplomb/domain/reports/endpoints';
import { type Letterhead, letterheadChanges } from '@aplomb/domain/reports/letterhead';
import { useWatch } from 'react-hook-form';
import { upload } from '@/api/http';
import { change, type Remote, useRemote } from '@/api/queries';
import { toast } from '@/context/feedback';
import { useSettled } from '@/context/useSettled';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { useLeaveGuard } from '@/controllers/shared/useLeaveGuard';
import { pickFile } from '@/device/documents';
import { i18n } from '@/i18n';

const PAUSE_MS = 300;

export function useLetterhead(): Remote<Letterhead> {
  return useRemote(letterheadEndpoints.read, {});
}

export function useLetterheadForm(saved: Letterhead): EntryForm<Letterhead> {
  const form = useEntryForm({
    schema: letterheadChanges,
    initial: saved,
    save: async (changes) => {
      await change(letterheadEndpoints.update, changes);
      toast(i18n.t('saved'));
    },
  });
  useLeaveGuard(form, saved, '/settings/report');
  return form;
}

/** Follows the form. While a value is half typed, the last picture stays. */
export function useLetterheadPreview({
  control,
}: EntryForm<Letterhead>): Remote<{ pages: string[] }> {
  const typed = useSettled(useWatch({ control }), PAUSE_MS);
  const changes = letterheadChanges.safeParse(typed).data ?? null;
  return useRemote(letterheadEndpoints.preview, changes, { keepPrevious: true });
}

/** Null if nothing was picked. */
export async function uploadLogo(): Promise<string | null> {
  const file = await pickFile(['image/png', 'image/jpeg', 'image/webp']);
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) throw problems.tooLarge(MAX_FILE_BYTES);
  return (await upload(fileEndpoints.upload, {}, file.part)).fileKey;
}
