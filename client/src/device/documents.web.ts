import type { Endpoint, Sent } from '@aplomb/domain/api/endpoint';
import { getDocumentAsync } from 'expo-document-picker';
import { http, urlOf } from '@/api/http';
import type { PickedFile } from './documents';

export const hasShareSheet = false;

/** A browser's downloads are the person's own, and Aplomb keeps no copy. */
export function forgetDocuments(): void {}

export async function saveDownload<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  fileName: string,
): Promise<void> {
  const { data } = await http.get<Blob>(urlOf(endpoint, input), {
    baseURL: '',
    responseType: 'blob',
    timeout: 0,
  });
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function openPdf<E extends Endpoint>(endpoint: E, input: Sent<E>): Promise<void> {
  window.open(urlOf(endpoint, input), '_blank', 'noopener');
}

export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, part: file } : null;
}
