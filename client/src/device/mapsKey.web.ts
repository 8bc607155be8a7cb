import type { Session } from '@aplomb/domain/access/endpoints';

export function googleMapsKey(server: Session['server']): string | null {
  return server.googleMapsApiKey;
}
