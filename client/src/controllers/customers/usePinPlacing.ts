import { addressEndpoints } from '@aplomb/domain/addresses/endpoints';
import { type Point, pointAt } from '@aplomb/domain/addresses/place';
import { siteEndpoints } from '@aplomb/domain/customers/endpoints';
import type { Site } from '@aplomb/domain/customers/site';
import { useState } from 'react';
import { change, useRemote } from '@/api/queries';
import { useSettled } from '@/context/useSettled';

interface PinPlacing {
  pin: Point | null;
  /** Undefined until it is known where to look. */
  frame: Point[] | undefined;
  /** Changes when a search leads somewhere else. */
  destination: string | undefined;
  notFound: boolean;
  typed: string;
  setTyped(typed: string): void;
  place(point: Point): void;
  /** With no point, the address places the site again. */
  save(point: Point | null): Promise<void>;
}

export function usePinPlacing(site: Site, onSaved: () => void): PinPlacing {
  const saved = pointAt(site.lat, site.lng);
  const [pin, place] = useState<Point | null>(null);
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim(), 300);
  const found = useRemote(addressEndpoints.search, q ? { q, limit: 1 } : null, {
    keepPrevious: true,
  }).data?.items;
  const sought = found?.[0];
  const others = useRemote(siteEndpoints.list, saved ? null : { limit: 30 }).data?.items;
  const centre = sought ?? saved;
  return {
    pin,
    place,
    typed,
    setTyped,
    destination: sought?.label,
    notFound: Boolean(q) && found?.length === 0,
    frame: centre ? [centre] : others?.flatMap(({ lat, lng }) => pointAt(lat, lng) ?? []),
    save: async (point) => {
      await change(siteEndpoints.update, {
        id: site.id,
        lat: point?.lat ?? null,
        lng: point?.lng ?? null,
      });
      onSaved();
    },
  };
}
