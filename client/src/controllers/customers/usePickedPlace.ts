import type { Place } from '@aplomb/domain/addresses/place';
import { useState } from 'react';

type Spot = Omit<Place, 'label'>;

interface PickedPlace {
  remember(address: string, place: Place): void;
  positionAt(address: string): Spot | undefined;
}

/** A chosen suggestion's position, which holds for as long as the address is not typed over. */
export function usePickedPlace(): PickedPlace {
  const [picked, setPicked] = useState<{ address: string; spot: Spot }>();
  return {
    remember: (address, { lat, lng, precision }) =>
      setPicked({ address: address.trim(), spot: { lat, lng, precision } }),
    positionAt: (address) => (address === picked?.address ? picked.spot : undefined),
  };
}
