import type { Rendition } from '@aplomb/domain/files/endpoints';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useCaptureSource } from '@/controllers/captures/useCaptureSource';

interface CaptureImageProps extends ImageProps {
  /** The photo's or the signature's own id. */
  id: string;
  fileKey: string;
  size?: Rendition;
  alt: string;
}

/** Like `StoredImage`, but what this device captured shows before it is sent, and offline. */
export function CaptureImage({
  id,
  fileKey,
  size = 'thumb',
  ...image
}: CaptureImageProps): ReactNode {
  const source = useCaptureSource(id, fileKey, size);
  return (
    <Image
      cachePolicy="memory"
      accessibilityLabel={image.alt}
      draggable={false}
      {...image}
      source={source}
    />
  );
}
