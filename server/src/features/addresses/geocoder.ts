import type pg from 'pg';
import type { Geocoder, Whereabouts } from '../../services/geocoder';
import { matchStreets } from './matchStreets';
import { type Match, matchTowns } from './matchTowns';
import { readAddress } from './readAddress';
import { loadGazetteer } from './towns';

/** Places addresses from the imported house numbers, or else from the bundled towns and postcodes. */
export function addressBook(pool: pg.Pool): Geocoder {
  const search = async (typed: string, from: Whereabouts): Promise<Match[]> => {
    const gazetteer = await loadGazetteer();
    const address = readAddress(typed, gazetteer);
    const towns = matchTowns(address, gazetteer, from);
    const streets = await matchStreets(pool, address, from.near ?? null);

    const onlyTown = !address.number && address.townWords === address.words.length;
    const townFirst = onlyTown || (towns[0]?.sure && !streets[0]?.sure);
    return townFirst ? [...towns, ...streets] : [...streets, ...towns];
  };
  return {
    search,
    locate: async (typed, from) => {
      const [best, ...others] = await search(typed, from);
      const safest = best?.hasTwin
        ? others.find(({ precision }) => precision === 'town' || precision === 'postcode')
        : best;
      return safest?.sure ? safest : null;
    },
  };
}
