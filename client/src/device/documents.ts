import type { Endpoint, Sent } from '@aplomb/domain/api/endpoint';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fetchBytes, type FilePart } from '@/api/http';

/** A phone shares and prints a document, where a browser downloads and opens it. */
export const hasShareSheet: boolean = true;

const folder = (): Directory => new Directory(Paths.cache, 'documents');

/** Not done as the share sheet closes, since the app chosen there may still be reading its file. */
export function forgetDocuments(): void {
  if (folder().exists) folder().delete();
}

async function fetchToCache<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  fileName: string,
): Promise<string> {
  const data = await fetchBytes(endpoint, input);
  folder().create({ idempotent: true });
  const file = new File(folder(), fileName.replace(/[/\\]/g, '-'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(data));
  return file.uri;
}

/** Hands a download to the person: the share sheet on a phone, a saved file in a browser. */
export async function saveDownload<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  fileName: string,
): Promise<void> {
  await shareAsync(await fetchToCache(endpoint, input, fileName));
}

/** Shows a PDF, ready to print. */
export async function openPdf<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  fileName: string,
): Promise<void> {
  await printAsync({ uri: await fetchToCache(endpoint, input, fileName) });
}

export interface PickedFile {
  name: string;
  size: number;
  part: FilePart;
}

export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: types });
  if (!assets?.[0]) return null;
  const { uri, name, size = 0, mimeType = 'application/octet-stream' } = assets[0];
  const copy = new File(uri);
  folder().create({ idempotent: true });
  await copy.move(folder());
  return { name, size, part: { uri: copy.uri, name, type: mimeType } };
}
