import { distanceKm, type Place } from '@aplomb/domain/addresses/place';
import type { Whereabouts } from '../../services/geocoder';
import type { TypedAddress } from './readAddress';
import { likeness, spell } from './spelling';
import type { Commune, Gazetteer, Town } from './towns';

export interface Match extends Place {
  /** Safe to use without a person choosing it. */
  sure: boolean;
  /** Another street, far from this one, fits just as well. */
  hasTwin?: boolean;
}

const ALIKE = 0.75;

function atPostcode(
  { postcode, words, towns }: TypedAddress,
  communes: Commune[],
): Match | undefined {
  const fit = ({ name }: Commune): number =>
    likeness(words.slice(-spell(name).length), spell(name));
  const [named] = communes
    .filter((commune) => fit(commune) >= ALIKE)
    .sort((a, b) => fit(b) - fit(a));
  const oneCommune = communes.every(({ name }) => name === communes[0]?.name);
  const placed = communes.flatMap(({ town }) => town ?? []);
  const centre =
    named?.town ?? (oneCommune ? placed : placed.sort((a, b) => b.population - a.population))[0];
  if (!centre) return undefined;

  const contradicted =
    !named &&
    towns.some((town) => town.population > 20_000) &&
    towns.every((town) => distanceKm(town, centre) > 30);
  const label = `${postcode} ${named?.name ?? (oneCommune ? communes[0]?.name : centre.name)}`;
  const wholeTown = named?.town && !/\d/.test(named.town.name);
  return {
    label,
    lat: centre.lat,
    lng: centre.lng,
    precision: wholeTown ? 'town' : 'postcode',
    sure: !contradicted,
  };
}

/** One point for ten times the people, or for being five times nearer. */
function weight(town: Town, { country, near }: Whereabouts): number {
  const remoteness = near ? 1.4 * Math.log10(10 + distanceKm(town, near)) : 0;
  return Math.log10(100 + town.population) - remoteness + (town.country === country ? 2 : 0);
}

export function matchTowns(
  address: TypedAddress,
  gazetteer: Gazetteer,
  from: Whereabouts,
): Match[] {
  const country = address.country ?? from.country;
  const communes =
    country === 'FR' && address.postcode ? gazetteer.byPostcode.get(address.postcode) : undefined;
  const postal = communes && atPostcode(address, communes);
  if (postal?.sure) return [postal];

  const ranked = address.towns
    .filter((town) => !address.country || town.country === address.country)
    .map((town) => ({ town, weight: weight(town, { ...from, country }) }))
    .sort((a, b) => b.weight - a.weight);
  const standsOut = (ranked[0]?.weight ?? 0) - (ranked[1]?.weight ?? -Infinity) >= 1;
  const named = ranked.map(({ town }, rank): Match => {
    const home = town.country === country;
    const plausible = home || town.population > 20_000;
    return {
      label: home ? town.name : `${town.name} (${town.country})`,
      lat: town.lat,
      lng: town.lng,
      precision: 'town',
      sure: rank === 0 && standsOut && plausible && !postal,
    };
  });
  return postal ? [...named, postal] : named;
}
