import type { Place, Point } from '@aplomb/domain/addresses/place';

export interface Whereabouts {
  country: string;
  near?: Point | null;
}

export interface Geocoder {
  /** Candidates for an address that may be half typed, best first. */
  search(query: string, from: Whereabouts): Promise<Place[]>;
  /** Where a whole address is, or null rather than a guess. */
  locate(address: string, from: Whereabouts): Promise<Place | null>;
}
