import type { Site } from '@aplomb/domain/customers/site';
import { Linking, Platform } from 'react-native';

export function openNavigation({ address, lat, lng, precision }: Site): Promise<unknown> {
  // A pin placed by hand knows better than the address. Any other may be a town's centre.
  const destination = encodeURIComponent(precision === 'manual' ? `${lat},${lng}` : address);
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${destination}`,
      android: `geo:0,0?q=${destination}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    }),
  );
}

export function dial(phone: string): Promise<unknown> {
  return Linking.openURL(`tel:${phone}`);
}

/** Null in a browser, whose settings no page can open. */
export const openSettings: (() => Promise<void>) | null =
  Platform.OS === 'web' ? null : () => Linking.openSettings();
