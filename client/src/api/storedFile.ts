import { fileEndpoints, type Rendition } from '@aplomb/domain/files/endpoints';
import { credentialHeaders } from '@/device/credentials';
import { urlOf } from './http';

export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

/** How an image or a player asks the server for a file. */
export function storedFile(key: string, size?: Rendition): FileSource {
  const { Authorization } = credentialHeaders();
  return {
    uri: urlOf(fileEndpoints.read, { key, size }),
    headers: Authorization ? { Authorization } : undefined,
  };
}
