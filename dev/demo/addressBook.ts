import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { distanceKm, type Point } from '@aplomb/domain/addresses/place';
import { importAddresses } from '@aplomb/server/features/addresses/importAddresses';
import type { Services } from '@aplomb/server/services/services';
import { parse } from 'csv-parse/sync';

interface Sketch {
  name: string;
  postcode: number;
  last_number: number;
  /** Junctions as `lat,lng`, from the first number to the last. */
  route: string;
}

function legsOf(route: string): { from: Point; to: Point; km: number }[] {
  const junctions = route.split(' ').map((pair) => {
    const [lat = 0, lng = 0] = pair.split(',').map(Number);
    return { lat, lng };
  });
  return junctions.flatMap((from, index) => {
    const to = junctions[index + 1];
    return to ? [{ from, to, km: distanceKm(from, to) }] : [];
  });
}

function houses({ name, postcode, last_number: count, route }: Sketch): string[] {
  const legs = legsOf(route);
  const perKm = count / legs.reduce((sum, { km }) => sum + km, 0);
  const positions = legs.flatMap(({ from, to, km }) => {
    const length = Math.max(2, Math.ceil(km * perKm));
    return Array.from({ length }, (_, step) =>
      (['lng', 'lat'] as const).map(
        (axis) => from[axis] + ((to[axis] - from[axis]) * step) / (length - 1),
      ),
    );
  });
  return positions.map((position, index) =>
    [index + 1, '', name, postcode, postcode + 100, 'Paris', ...position].join(';'),
  );
}

/**
 * APPROXIMATE, for the demo alone: main streets of Paris as straight lines between model-estimated
 * junctions, with evenly spaced numbers. Importing the official file replaces them.
 */
export async function seedAddressBook({ database: { shared } }: Services): Promise<void> {
  if ((await shared.query('select from streets limit 1')).rowCount) return;
  const streets = parse<Sketch>(await readFile(new URL('./streets.csv', import.meta.url)), {
    delimiter: ';',
    columns: true,
    cast: true,
  });
  const rows = streets.sort((a, b) => a.postcode - b.postcode).flatMap(houses);
  const header = 'numero;rep;nom_voie;code_postal;code_insee;nom_commune;lon;lat';
  await importAddresses(shared, Readable.from([[header, ...rows].join('\n')]));
}
