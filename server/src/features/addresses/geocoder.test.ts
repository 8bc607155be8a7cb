import { Readable } from 'node:stream';
import { distanceKm } from '@aplomb/domain/addresses/place';
import polyline from '@googlemaps/polyline-codec';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';
import { importAddresses } from './importAddresses';

const server = await serverForSuite({ realGeocoder: true });
const { admin, addCustomer } = await createFirm(server);
const { shared } = server.services.database;

const header = 'numero;rep;nom_voie;code_postal;code_insee;nom_commune;lon;lat';
const eleventh = '75011;75111;Paris 11e Arrondissement';
const rows = [
  `12;;Rue Saint-Maur;${eleventh};2.3810;48.8590`,
  `12;B;Rue Saint-Maur;${eleventh};2.3811;48.8591`,
  `14;;Rue Saint-Maur;${eleventh};2.3815;48.8599`,
  `5;;Boulevard Voltaire;${eleventh};2.3660;48.8660`,
  `5;;Rue Voltaire;${eleventh};2.3900;48.8520`,
  `12;;Rue de Belfort;${eleventh};2.3840;48.8560`,
  `3;;Avenue de la République;${eleventh};2.3660;48.8670`,
  `2;;Rue du 8 Mai 1945;${eleventh};2.3580;48.8760`,
  `9;;Rue Sans Position;${eleventh};;`,
  '5;;Rue Voltaire;69003;69383;Lyon 3e Arrondissement;4.8480;45.7590',
];
const load = (lines) => importAddresses(shared, Readable.from([lines.join('\n')]));
await load([header, ...rows]);
const locate = async (q, near = '') =>
  (await admin.get(`/geocode/best?q=${encodeURIComponent(q)}${near}`)).place;

test.each([
  ['12 r st maur paris', '12 Rue Saint-Maur, 75011 Paris', 'housenumber'],
  ['12bis, rue Saint Maur 75011', '12 bis Rue Saint-Maur, 75011 Paris', 'housenumber'],
  [
    'Bât. C, 3e étage, 14 rue Sant-Maur, Paris 11e',
    '14 Rue Saint-Maur, 75011 Paris',
    'housenumber',
  ],
  ['5 BD VOLTAIRE', '5 Boulevard Voltaire, 75011 Paris', 'housenumber'],
  [
    '3 av republique, 75011 Paris cedex 11, France',
    '3 Avenue de la République, 75011 Paris',
    'housenumber',
  ],
  ['99 rue Saint-Maur, Paris', '99 Rue Saint-Maur, 75011 Paris', 'street'],
  ['12 avenue de Belfort, 93140 Bondy', '93140 Bondy', 'town'],
  ['12 rue de Belfort, Besançon', 'Besançon', 'town'],
  ['8 rue Inconnue, 69002 Lyon', '69002 Lyon', 'postcode'],
  ['rue du 8 mai 1945 paris', 'Rue du 8 Mai 1945, 75011 Paris', 'street'],
  ['12 rue de la Paix, Belfort', 'Belfort', 'town'],
  ['Marienplatz 8, München', 'Munich (DE)', 'town'],
])('%s', async (typed, label, precision) => {
  expect(await locate(typed)).toMatchObject({ label, precision });
});

test.each(['behind the old mill', '40 rue de Lyon', '5 rue Voltaire', '1 rue Neuve, 13001 Lille'])(
  '“%s” is given no position',
  async (typed) => {
    expect(await locate(typed)).toBeNull();
  },
);

test('of two streets with one name, the nearer is chosen', async () => {
  expect((await locate('5 rue Voltaire', '&near=45.75,4.85')).label).toContain('Lyon');
});

test('a half-typed street is suggested', async () => {
  expect((await admin.get('/geocode?q=3+avenue+de+la+repu')).items[0].label).toBe(
    '3 Avenue de la République, 75011 Paris',
  );
});

test('a site is placed from the bundled data', async () => {
  const { site } = await addCustomer({}, { address: '12 avenue de Belfort, 93140 Bondy' });
  expect(distanceKm(site, { lat: 48.902, lng: 2.483 })).toBeLessThan(1);
});

test('importing again changes nothing, and a wrong file is refused whole', async () => {
  const streets = async () =>
    (await shared.query('select name, numbers from streets order by 1, 2')).rows;
  const before = await streets();
  expect(await load([header, ...rows])).toEqual({ addresses: 9, skipped: 1 });
  await expect(load(['name;phone', 'Anne;06'])).rejects.toThrow(
    'not a Base Adresse Nationale file',
  );
  await expect(load([header, rows[0], rows.at(-1), rows[1]])).rejects.toThrow('Sort the file');
  expect(await streets()).toEqual(before);
});

test('the base map has land, towns and the imported streets', async () => {
  const { land, towns, ...streets } = await admin.get('/base-map?bounds=2.2,48.8,2.5,48.95');
  expect(polyline.decode(land).sort()).toEqual([
    [48.8, 2.2],
    [48.8, 2.5],
    [48.95, 2.2],
    [48.95, 2.5],
  ]);
  expect(towns[0].name).toBe('Paris');
  const lines = polyline.encode([
    [48.859, 2.381],
    [48.8599, 2.3815],
  ]);
  expect(streets).toEqual({
    mainStreets: '',
    sideStreets: lines,
    namedStreets: [{ name: 'Rue Saint-Maur', lines }],
  });
  expect((await admin.get('/base-map?bounds=-6,45,-5,46')).land).toBe('');
});
