import type { Point } from '@aplomb/domain/addresses/place';
import type { Site } from '@aplomb/domain/customers/site';
import House from 'lucide-react-native/icons/house';
import type { Marker } from '@/components/map/camera';
import { Pin } from '@/components/map/Pins';
import { colors } from '@/constants/theme';

export function siteMarker({ id, address }: Site, { lat, lng }: Point): Marker {
  const face = (
    <Pin fill={colors.orange}>
      <House size={17} color={colors.white} />
    </Pin>
  );
  return { id, lat, lng, face, label: address };
}
