import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { importAddresses } from '@aplomb/server/features/addresses/importAddresses';
import type { Services } from '@aplomb/server/services/services';
import { parse } from 'csv-parse/sync';

type Sketch = { name: string } & Record<
  'postcode' | 'last_number' | 'from_lat' | 'from_lng' | 'to_lat' | 'to_lng',
  number
>;

function houses(street: Sketch): string[] {
  return Array.from({ length: street.last_number }, (_, index) => {
    const along = (from: number, to: number): number =>
      from + ((to - from) * index) / (street.last_number - 1);
    const position = [along(street.from_lng, street.to_lng), along(street.from_lat, street.to_lat)];
    return [
      index + 1,
      '',
      street.name,
      street.postcode,
      street.postcode + 100,
      'Paris',
      ...position,
    ].join(';');
  });
}

/**
 * APPROXIMATE, for the demo alone: main streets of Paris as straight lines between model-estimated
 * end points, with evenly spaced numbers. Importing the official file replaces them.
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
