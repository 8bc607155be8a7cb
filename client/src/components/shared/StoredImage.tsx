import { fileEndpoints, type Rendition } from '@aplomb/domain/files/endpoints';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { urlOf } from '@/api/http';
import { credentialHeaders } from '@/device/credentials';

/** A picture from the file store. It is cached in memory alone, so that erasure leaves no copy. */
export function StoredImage({
  fileKey,
  size = 'thumb',
  ...image
}: ImageProps & { fileKey: string; size?: Rendition; alt: string }): ReactNode {
  const { Authorization } = credentialHeaders();
  const source = {
    uri: urlOf(fileEndpoints.read, { key: fileKey, size }),
    headers: Authorization ? { Authorization } : undefined,
  };
  return <Image cachePolicy="memory" accessibilityLabel={image.alt} {...image} source={source} />;
}
