import { addressOf, type Endpoint, type Sent } from '@aplomb/domain/api/endpoint';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { type FilePart, http } from '@/api/http';

/** A phone shares and prints a document, where a browser downloads and opens it. */
export const hasShareSheet: boolean = true;

async function fetchToCache<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  fileName: string,
): Promise<string> {
  const { path, rest } = addressOf(endpoint, input);
  const { data } = await http.get<ArrayBuffer>(path, {
    params: rest,
    responseType: 'arraybuffer',
    timeout: 0,
  });
  const file = new File(Paths.cache, fileName.replace(/[/\\]/g, '-'));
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
  return { name, size, part: { uri, name, type: mimeType } };
}
