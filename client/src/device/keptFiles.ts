import { Directory, File, Paths } from 'expo-file-system';
import type { FilePart } from '@/api/http';

// Found again by name each time: iOS moves an app's folder when it updates the app.
const folder = (): Directory => new Directory(Paths.document, 'outbox');
const kept = (name: string): File => new File(folder(), name);

export async function keepFile(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  if (!uri.startsWith('data:')) return new File(uri).copy(kept(name));
  kept(name).write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' });
}

export async function keepBytes(name: string, bytes: ArrayBuffer): Promise<void> {
  folder().create({ idempotent: true });
  kept(name).write(new Uint8Array(bytes));
}

export async function keptFileNames(): Promise<string[]> {
  const files = folder().exists ? folder().list() : [];
  return files.map(({ name }) => name);
}

export async function removeFile(name: string): Promise<void> {
  if (kept(name).exists) kept(name).delete();
}

export async function keptFileUri(name: string): Promise<string | null> {
  return kept(name).exists ? kept(name).uri : null;
}

export async function keptFilePart(name: string, type: string): Promise<FilePart | null> {
  const uri = await keptFileUri(name);
  return uri ? { uri, name, type } : null;
}

/** Deletes the copy that the camera, picker or recorder left in the app's cache. */
export function releaseTemporary(uri: string): void {
  const file = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
  if (file?.exists) file.delete();
}
