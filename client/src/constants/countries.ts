import { both, type Localized } from '@aplomb/domain/text/localized';

interface Country {
  name: Localized;
  /** The main one comes first. */
  zones: string[];
}

const country = (en: string, fr: string, ...cities: string[]): Country => ({
  name: both(en, fr),
  zones: cities.map((city) => (city.includes('/') ? city : `Europe/${city}`)),
});

const overseasFrance = [
  'America/Guadeloupe',
  'America/Martinique',
  'America/Cayenne',
  'Indian/Reunion',
  'Indian/Mayotte',
];

export const countries: Record<string, Country> = {
  AT: country('Austria', 'Autriche', 'Vienna'),
  BE: country('Belgium', 'Belgique', 'Brussels'),
  BG: country('Bulgaria', 'Bulgarie', 'Sofia'),
  CH: country('Switzerland', 'Suisse', 'Zurich'),
  CY: country('Cyprus', 'Chypre', 'Asia/Nicosia'),
  CZ: country('Czechia', 'Tchéquie', 'Prague'),
  DE: country('Germany', 'Allemagne', 'Berlin'),
  DK: country('Denmark', 'Danemark', 'Copenhagen'),
  EE: country('Estonia', 'Estonie', 'Tallinn'),
  ES: country('Spain', 'Espagne', 'Madrid', 'Atlantic/Canary'),
  FI: country('Finland', 'Finlande', 'Helsinki'),
  FR: country('France', 'France', 'Paris', ...overseasFrance),
  GB: country('United Kingdom', 'Royaume-Uni', 'London'),
  GR: country('Greece', 'Grèce', 'Athens'),
  HR: country('Croatia', 'Croatie', 'Zagreb'),
  HU: country('Hungary', 'Hongrie', 'Budapest'),
  IE: country('Ireland', 'Irlande', 'Dublin'),
  IS: country('Iceland', 'Islande', 'Atlantic/Reykjavik'),
  IT: country('Italy', 'Italie', 'Rome'),
  LT: country('Lithuania', 'Lituanie', 'Vilnius'),
  LU: country('Luxembourg', 'Luxembourg', 'Luxembourg'),
  LV: country('Latvia', 'Lettonie', 'Riga'),
  MC: country('Monaco', 'Monaco', 'Monaco'),
  MT: country('Malta', 'Malte', 'Malta'),
  NL: country('Netherlands', 'Pays-Bas', 'Amsterdam'),
  NO: country('Norway', 'Norvège', 'Oslo'),
  PL: country('Poland', 'Pologne', 'Warsaw'),
  PT: country('Portugal', 'Portugal', 'Lisbon', 'Atlantic/Madeira', 'Atlantic/Azores'),
  RO: country('Romania', 'Roumanie', 'Bucharest'),
  SE: country('Sweden', 'Suède', 'Stockholm'),
  SI: country('Slovenia', 'Slovénie', 'Ljubljana'),
  SK: country('Slovakia', 'Slovaquie', 'Bratislava'),
};
