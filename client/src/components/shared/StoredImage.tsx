import type { Rendition } from '@aplomb/domain/files/endpoints';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { storedFile } from '@/api/storedFile';

/** A picture from the file store. It is cached in memory alone, so that erasure leaves no copy. */
export function StoredImage({
  fileKey,
  size = 'thumb',
  ...image
}: ImageProps & { fileKey: string; size?: Rendition; alt: string }): ReactNode {
  const source = storedFile(fileKey, size);
  return <Image cachePolicy="memory" accessibilityLabel={image.alt} {...image} source={source} />;
}
