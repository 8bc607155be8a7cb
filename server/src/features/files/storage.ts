import { randomUUID } from 'node:crypto';
import { type Rendition, rendition } from '@aplomb/domain/files/endpoints';
import { fileProblems } from '@aplomb/domain/files/problems';
import { fileTypeFromBuffer } from 'file-type';
import { sha256 } from '../../services/secrets';
import type { Services } from '../../services/services';
import { makeRenditions } from './pictures';
import type { FileFacts, FileKind } from './tables';

/** A company's corner of the file store. Reaching it needs no transaction. */
export interface Shelf {
  services: Services;
  companyId: string;
}

// Recorders wrap sound in containers that also carry video, so the container decides.
const acceptedTypes: Record<string, [FileKind, string]> = {
  jpg: ['image', 'image/jpeg'],
  png: ['image', 'image/png'],
  webp: ['image', 'image/webp'],
  pdf: ['pdf', 'application/pdf'],
  aac: ['audio', 'audio/aac'],
  m4a: ['audio', 'audio/mp4'],
  mp4: ['audio', 'audio/mp4'],
  mp3: ['audio', 'audio/mpeg'],
  ogg: ['audio', 'audio/ogg'],
  opus: ['audio', 'audio/ogg'],
  wav: ['audio', 'audio/wav'],
  webm: ['audio', 'audio/webm'],
};

export function storedName(companyId: string, key: string, size?: Rendition): string {
  return `${companyId}/${key.slice(0, 2)}/${key}${size ? `.${size}` : ''}`;
}

/** Judges a file by its content and stores it. The caller then records the facts in `files`. */
export async function storeBytes(
  { services, companyId }: Shelf,
  content: Buffer,
  id: string = randomUUID(),
): Promise<FileFacts> {
  const detected = await fileTypeFromBuffer(content).catch(() => undefined);
  const accepted = detected && acceptedTypes[detected.ext];
  if (!accepted) throw fileProblems.unsupported();

  const [kind, contentType] = accepted;
  const picture = kind === 'image' ? await makeRenditions(content) : null;
  const writes = [services.files.put(storedName(companyId, id), content)];
  if (picture)
    writes.push(
      ...rendition.options.map((size) =>
        services.files.put(storedName(companyId, id, size), picture[size]),
      ),
    );
  await Promise.all(writes);
  return {
    id,
    kind,
    contentType,
    bytes: content.length,
    sha256: sha256(content),
    width: picture?.width ?? null,
    height: picture?.height ?? null,
  };
}

export function readBytes(
  { services, companyId }: Shelf,
  key: string,
  size?: Rendition,
): Promise<Buffer> {
  return services.files.get(storedName(companyId, key, size));
}

export async function removeBytes({ services, companyId }: Shelf, key: string): Promise<void> {
  const sizes = [undefined, ...rendition.options];
  await Promise.all(sizes.map((size) => services.files.remove(storedName(companyId, key, size))));
}
