import { fileEndpoints } from '@aplomb/domain/files/endpoints';
import { fetchBytes } from '@/api/http';
import { keepBytes, keptFileNames, keptFileUri, removeFile } from '@/device/keptFiles';

const PREFIX = 'picture-';

let wanted: string[] = [];

/** Keeps small copies of these stored pictures on the device, and of no others. */
export async function keepPictures(keys: string[]): Promise<void> {
  wanted = keys;
  const names = (await keptFileNames()).filter((name) => name.startsWith(PREFIX));
  const held = names.map((name) => name.slice(PREFIX.length));
  for (const key of held) if (!wanted.includes(key)) await removeFile(PREFIX + key);

  for (const key of keys.filter((each) => !held.includes(each))) {
    const bytes = await fetchBytes(fileEndpoints.read, { key, size: 'thumb' }).catch(() => null);
    // A later call has taken over, perhaps to sign out.
    if (wanted !== keys) return;
    if (bytes) await keepBytes(PREFIX + key, bytes);
  }
}

export function keptPictureUri(key: string): Promise<string | null> {
  return keptFileUri(PREFIX + key);
}
