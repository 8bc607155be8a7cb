import type { ReactNode } from 'react';
import { StoredImage, type StoredImageProps } from '@/components/shared/StoredImage';
import { useCaptureSource } from '@/controllers/captures/useCaptureSource';

interface CaptureImageProps extends StoredImageProps {
  /** The photo's or the signature's own id. */
  id: string;
}

/** What this device captured shows before it is sent, and offline. */
export function CaptureImage({ id, size = 'thumb', ...image }: CaptureImageProps): ReactNode {
  return <StoredImage {...image} source={useCaptureSource(id, image.fileKey, size)} />;
}
