import type { Rendition } from '@aplomb/domain/files/endpoints';
import { skipToken, useQuery } from '@tanstack/react-query';
import { type FileSource, storedFile } from '@/api/storedFile';
import { keptFileUri } from '@/device/keptFiles';
import { useOutboxEntries } from '../field/useFieldDays';

/** Where to read a capture's file: on the device that made it, or else on the server. */
export function useCaptureSource(
  captureId: string,
  fileKey: string,
  size?: Rendition,
): FileSource | null {
  const name = useOutboxEntries().find(
    ({ action, file }) => file && 'id' in action && action.id === captureId,
  )?.file?.name;
  const { data: uri } = useQuery({
    queryKey: ['kept file', name],
    queryFn: name ? () => keptFileUri(name) : skipToken,
    staleTime: 'static',
  });
  if (name && uri !== null) return uri ? { uri } : null;
  return storedFile(fileKey, size);
}
