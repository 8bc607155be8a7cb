import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Point } from '@aplomb/domain/addresses/place';
import { parse } from 'csv-parse';
import type pg from 'pg';
import { coreOf, houseNumber, spell } from './spelling';
import { streetLines } from './streetShape';
import { withoutDistrict } from './towns';

const needed = [
  'numero',
  'rep',
  'nom_voie',
  'code_postal',
  'code_insee',
  'nom_commune',
  'lon',
  'lat',
] as const;
type Entry = Record<(typeof needed)[number], string>;

interface Street {
  entry: Entry;
  houses: Map<string, Point>;
}

export interface ImportCount {
  addresses: number;
  skipped: number;
}

function checkHeader(columns: string[]): string[] {
  const missing = needed.filter((column) => !columns.includes(column));
  if (missing.length > 0)
    throw new Error(`This is not a Base Adresse Nationale file: it lacks ${missing.join(', ')}.`);
  return columns;
}

function rowOf({ entry, houses }: Street): object {
  const points = [...houses.values()].sort((a, b) => a.lat + a.lng - b.lat - b.lng);
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const words = spell(entry.nom_voie);
  return {
    ...points[Math.floor(points.length / 2)],
    town_code: entry.code_insee,
    postcode: entry.code_postal,
    spelling: words.join(' '),
    core: coreOf(words).join(' '),
    name: entry.nom_voie,
    town: withoutDistrict(entry.nom_commune),
    extent: [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)].join(),
    size: houses.size,
    numbers: Object.fromEntries([...houses].map(([number, { lng, lat }]) => [number, [lng, lat]])),
    lines: streetLines(houses),
  };
}

async function load(client: pg.PoolClient, entries: AsyncIterable<Entry>): Promise<ImportCount> {
  const count = { addresses: 0, skipped: 0 };
  const finished = new Set<string>();
  const streets = new Map<string, Street>();
  let townCode = '';
  // A street's rows follow one another, so its name is spelt out once.
  let named = { as: '', spelling: '' };

  const finishTown = async (): Promise<void> => {
    if (finished.has(townCode))
      throw new Error(
        `The rows of commune ${townCode} are not together. Sort the file by code_insee.`,
      );
    finished.add(townCode);
    await client.query('delete from streets where town_code = $1', [townCode]);
    await client.query(
      'insert into streets select * from json_populate_recordset(null::streets, $1)',
      [JSON.stringify([...streets.values()].map(rowOf))],
    );
    streets.clear();
  };

  for await (const entry of entries) {
    const point = { lat: parseFloat(entry.lat), lng: parseFloat(entry.lon) };
    if (!entry.nom_voie || !(Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180)) {
      count.skipped++;
      continue;
    }
    if (entry.code_insee !== townCode) await finishTown();
    townCode = entry.code_insee;

    if (entry.nom_voie !== named.as)
      named = { as: entry.nom_voie, spelling: spell(entry.nom_voie).join(' ') };
    const key = `${entry.code_postal} ${named.spelling}`;
    const street = streets.get(key) ?? { entry, houses: new Map() };
    streets.set(key, street);
    street.houses.set(houseNumber(entry.numero, entry.rep), point);
    count.addresses++;
  }
  await finishTown();
  return count;
}

/** Replaces the streets of each commune in the file, one commune in memory at a time, all or none. */
export async function importAddresses(pool: pg.Pool, csv: Readable): Promise<ImportCount> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const entries = parse({
      delimiter: ';',
      bom: true,
      relaxQuotes: true,
      skipEmptyLines: true,
      columns: checkHeader,
    });
    const count = await pipeline(csv, entries, (rows) =>
      load(client, rows as AsyncIterable<Entry>),
    );
    await client.query('commit; analyze streets');
    return count;
  } finally {
    // Closing the connection rolls back an import that did not reach its commit.
    client.release(true);
  }
}
