import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { readPdf } from './pdf';

/** Looks through all that a server has stored. */
export function tracesIn(server) {
  const { database, secrets, settings } = server.services;

  const storedFiles = () =>
    readdirSync(settings.FILES_DIR, { recursive: true })
      .map((name) => path.join(settings.FILES_DIR, name))
      .filter((file) => statSync(file).isFile());

  /** Every table, sealed message and stored PDF in which the pattern is found. */
  async function placesHolding(pattern: RegExp) {
    const places = new Set();
    const rowsOf = async (query) => (await database.shared.query(query)).rows;
    for (const { name } of await rowsOf(
      `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
    )) {
      if (
        (await rowsOf(`select each_row::text as text from ${name} as each_row`)).some(({ text }) =>
          pattern.test(text),
        )
      )
        places.add(name);
    }
    for (const { content } of await rowsOf('select content from notifications')) {
      if (pattern.test(await secrets.unseal(content))) places.add('a sealed message');
    }
    for (const bytes of storedFiles().map((file) => readFileSync(file))) {
      if (
        bytes.subarray(0, 4).toString() === '%PDF' &&
        pattern.test((await readPdf(bytes)).text + bytes.toString())
      )
        places.add('a PDF');
    }
    return [...places];
  }

  return { storedFiles, placesHolding };
}
