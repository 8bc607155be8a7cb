import type { Endpoint } from '@aplomb/domain/api/endpoint';
import { fileEndpoints } from '@aplomb/domain/files/endpoints';
import type { FieldValues } from 'react-hook-form';
import { upload } from '@/api/http';
import { change } from '@/api/queries';
import { confirm, toast } from '@/context/feedback';
import { pickFile } from '@/device/documents';
import { i18n } from '@/i18n';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';

/** Changes the entry, or adds one starting from `blank`. */
export function useRegisterForm<Values extends FieldValues>(
  endpoints: Record<'create' | 'update', Endpoint>,
  entry: (NoInfer<Values> & { id: string }) | undefined,
  blank: Values,
  onDone: () => void,
): EntryForm<Values> {
  const endpoint = entry ? endpoints.update : endpoints.create;
  return useEntryForm({
    schema: endpoint.input,
    initial: entry ?? blank,
    save: async (values) => {
      await change(endpoint, values);
      toast(i18n.t('saved'));
      onDone();
    },
  });
}

export async function removeEntry(endpoint: Endpoint, id: string, name: string): Promise<void> {
  const t = i18n.getFixedT(null, 'registers');
  const question = {
    title: t('removeTitle', { name }),
    body: t('removeBody'),
    confirmLabel: i18n.t('remove'),
    destructive: true,
  };
  if (await confirm(question)) await change(endpoint, { id });
}

export async function uploadCertificate(): Promise<string | null> {
  const file = await pickFile(['application/pdf', 'image/jpeg', 'image/png']);
  return file && (await upload(fileEndpoints.upload, {}, file.part)).fileKey;
}
