import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FilePart } from '@/api/http';

const files = createStore('aplomb-files', 'files');
const addresses = new Map<string, string>();

export async function keepFile(name: string, uri: string): Promise<void> {
  await set(name, await (await fetch(uri)).blob(), files);
}

export function keepBytes(name: string, bytes: ArrayBuffer): Promise<void> {
  return set(name, new Blob([bytes]), files);
}

export function keptFileNames(): Promise<string[]> {
  return keys<string>(files);
}

export async function removeFile(name: string): Promise<void> {
  releaseTemporary(addresses.get(name) ?? '');
  addresses.delete(name);
  await del(name, files);
}

export async function keptFileUri(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, files);
  if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
  return addresses.get(name) ?? null;
}

export async function keptFilePart(name: string): Promise<FilePart | null> {
  return (await get<Blob>(name, files)) ?? null;
}

export function releaseTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}
