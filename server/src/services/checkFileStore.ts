import { randomUUID } from 'node:crypto';
import type { S3ServiceException } from '@aws-sdk/client-s3';
import { blame } from '../settings';
import type { FileStore } from './fileStore';
import type { Services } from './services';

async function tryOut(files: FileStore): Promise<void> {
  const name = `check-${randomUUID()}`;
  await files.put(name, Buffer.from(name));
  await files.get(name);
  await files.remove(name);
}

/** Throws if the store refuses files. One that is only away must not keep the rest from starting. */
export async function checkFileStore({ files, settings, log }: Services): Promise<void> {
  if (!settings.S3_BUCKET) return tryOut(files).catch(blame('FILES_DIR'));
  await tryOut(files).catch((error: Error & Partial<S3ServiceException>) => {
    const { httpStatusCode = 503 } = error.$metadata ?? {};
    if (httpStatusCode < 500) blame('The S3 settings')(error);
    log.warn({ reason: error.message }, 'S3_ENDPOINT does not answer');
  });
}
