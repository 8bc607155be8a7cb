import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';
import { createGunzip } from 'node:zlib';
import progress from 'cli-progress';
import { pino } from 'pino';
import { openDatabase } from '../db/database';
import { importAddresses } from '../features/addresses/importAddresses';

const files = process.argv.slice(2);
const { DATABASE_URL, INIT_CWD = '.' } = process.env;

try {
  if (files.length === 0) throw new Error('Name the files: npm run addresses:import -- FILE...');
  if (!DATABASE_URL)
    throw new Error('Set DATABASE_URL, like postgres://aplomb:secret@localhost/aplomb.');

  const database = await openDatabase(DATABASE_URL, pino({ level: 'warn' }));
  for (const name of files) {
    const file = path.resolve(INIT_CWD, name);
    const bar = new progress.SingleBar(
      { format: '{bar} {percentage}% {name}', noTTYOutput: true },
      progress.Presets.shades_classic,
    );
    bar.start(statSync(file).size, 0, { name });
    const bytes = createReadStream(file);
    const ticker = setInterval(() => bar.update(bytes.bytesRead), 200);
    const { addresses, skipped } = await importAddresses(
      database.shared,
      file.endsWith('.gz') ? bytes.pipe(createGunzip()) : bytes,
    );
    clearInterval(ticker);
    bar.update(bytes.bytesRead);
    bar.stop();
    console.log(
      `${name}: ${addresses} addresses loaded, ${skipped} rows without a street or position skipped.`,
    );
  }
  await database.close();
} catch (error) {
  console.error(`\nThe import stopped. ${(error as Error).message}`);
  process.exit(1);
}
