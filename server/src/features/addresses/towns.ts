import type { Point } from '@aplomb/domain/addresses/place';
import { languages } from '@aplomb/domain/text/localized';
import { eachGeoName, type GeoName, readBundled } from './bundledData';
import { spell } from './spelling';

export interface Town extends Point {
  name: string;
  country: string;
  population: number;
}

/** A French commune. A small one may have no known position. */
export interface Commune {
  name: string;
  town: Town | undefined;
}

export interface Gazetteer {
  /** Largest first. */
  towns: Town[];
  /** Their longitudes and latitudes in turn, side by side in memory, where a scan is quick. */
  positions: Float32Array;
  byName: Map<string, Town[]>;
  byPostcode: Map<string, Commune[]>;
  /** Country codes by their names. */
  countries: Map<string, string>;
}

const KNOWN_ABROAD_FROM = 100_000;
const LATIN_NAME = /^\p{Lu}\p{Ll}[\p{Script=Latin} -]{2,}$/u;
const EUROPE = /^Europe\/|Nicosia|Famagusta|Canary|Madeira|Azores|Reykjavik/;

function addTo<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key) ?? [];
  if (!values.includes(value)) index.set(key, values.concat([value]));
}

const keyOf = (name: string): string => spell(name).join('');

/** GeoNames calls a district "Lyon 02", and the state "Lyon 2e Arrondissement". */
function districtKey(name: string): string | undefined {
  const [, city, district] = /^(Paris|Lyon|Marseille) (\d+)/.exec(name) ?? [];
  return city && `${city} ${Number(district)}${Number(district) === 1 ? 'er' : 'e'}`;
}

function namesOf(place: GeoName): string[] {
  const abroad =
    Number(place('population')) >= KNOWN_ABROAD_FROM ? place('otherNames').split(',') : [];
  return [place('name'), ...abroad.filter((other) => LATIN_NAME.test(other))];
}

async function readGazetteer(): Promise<Gazetteer> {
  const gazetteer: Omit<Gazetteer, 'positions'> = {
    towns: [],
    byName: new Map(),
    byPostcode: new Map(),
    countries: new Map(),
  };
  const french = new Map<string, Town[]>();
  await eachGeoName((place) => {
    if (!EUROPE.test(place('zone'))) return;
    const district = districtKey(place('name'));
    // A copy of the name: a slice would keep the whole file's text in memory.
    const name = district ?? Buffer.from(place('name')).toString();
    const town = {
      name,
      country: place('country'),
      lat: Number(place('lat')),
      lng: Number(place('lng')),
      population: Number(place('population')),
    };
    gazetteer.towns.push(town);
    for (const known of namesOf(place)) addTo(gazetteer.byName, keyOf(known), town);
    if (town.country === 'FR') addTo(french, district ?? place('commune'), town);
  });
  gazetteer.towns.sort((a, b) => b.population - a.population);

  type Listed = { code: string; nom: string; type: string; codesPostaux?: string[] };
  const communes = await readBundled<Listed[]>(
    '@etalab/decoupage-administratif/data/communes.json',
  );
  const districtsFirst = communes.sort((a, b) => a.type.localeCompare(b.type));
  for (const { code, nom, codesPostaux = [] } of districtsFirst) {
    const inside = french
      .get(districtKey(nom) ?? code)
      ?.sort((a, b) => b.population - a.population);
    const town = inside?.find(({ name }) => keyOf(name) === keyOf(nom)) ?? inside?.[0];
    if (town && codesPostaux.length > 0) addTo(gazetteer.byName, keyOf(nom), town);
    for (const postcode of codesPostaux)
      addTo(gazetteer.byPostcode, postcode, { name: withoutDistrict(nom), town });
  }

  for (const country of new Set(gazetteer.towns.map((town) => town.country))) {
    for (const language of languages)
      gazetteer.countries.set(
        keyOf(new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? ''),
        country,
      );
  }
  const positions = new Float32Array(gazetteer.towns.flatMap(({ lng, lat }) => [lng, lat]));
  return { ...gazetteer, positions };
}

export function withoutDistrict(commune: string): string {
  return commune.replace(/ \d+(e|er) +Arrondissement$/, '');
}

let loading: Promise<Gazetteer> | undefined;

/** Europe's towns and France's postcodes, read once from the bundled data. */
export function loadGazetteer(): Promise<Gazetteer> {
  return (loading ??= readGazetteer());
}
