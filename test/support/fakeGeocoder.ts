import type { Geocoder } from '@aplomb/server/services/geocoder';

export const oberkampf = {
  label: '14 rue Oberkampf, 75011 Paris',
  lat: 48.8633,
  lng: 2.3686,
  precision: 'housenumber',
} as const;
const bondy = { label: '93140 Bondy', lat: 48.9018, lng: 2.4893, precision: 'town' } as const;

const known = Object.entries({ oberkampf, bondy });
const search = async (query: string) =>
  known.filter(([word]) => query.toLowerCase().includes(word)).map(([, place]) => place);

export const fakeGeocoder: Geocoder = {
  search,
  locate: async (address) => (await search(address))[0] ?? null,
};
