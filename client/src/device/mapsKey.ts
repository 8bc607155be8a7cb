import type { Session } from '@aplomb/domain/access/endpoints';
import Constants from 'expo-constants';

/** Google's map crashes on a phone built without a key, whatever the server holds. */
export function googleMapsKey(_server: Session['server']): string | null {
  return Constants.expoConfig?.extra?.googleMapsApiKey ?? null;
}
