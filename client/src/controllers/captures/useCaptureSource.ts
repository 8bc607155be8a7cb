import { fileEndpoints, type Rendition } from '@aplomb/domain/files/endpoints';
import { skipToken, useQuery } from '@tanstack/react-query';
import { urlOf } from '@/api/http';
import { credentialHeaders } from '@/device/credentials';
import { keptFileUri } from '@/device/keptFiles';
import { useOutboxEntries } from '../field/useFieldDays';

/** Where to read a capture's file: on the device that made it, or else on the server. */
export function useCaptureSource(
  captureId: string,
  fileKey: string,
  size?: Rendition,
): { uri: string; headers?: Record<string, string> } | null {
  const name = useOutboxEntries().find(
    ({ action, file }) => file && 'id' in action && action.id === captureId,
  )?.file?.name;
  const { data: uri } = useQuery({
    queryKey: ['kept file', name],
    queryFn: name ? () => keptFileUri(name) : skipToken,
    staleTime: 'static',
  });
  if (name && uri !== null) return uri ? { uri } : null;

  const { Authorization } = credentialHeaders();
  return {
    uri: urlOf(fileEndpoints.read, { key: fileKey, size }),
    headers: Authorization ? { Authorization } : undefined,
  };
}
