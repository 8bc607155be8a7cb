import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { assembleServices } from '@aplomb/server/assemble';
import { serve } from '@aplomb/server/serve';
import { readSettings } from '@aplomb/server/settings';
import express from 'express';
import { dropDatabase, ensureDatabase, requireDatabaseServer } from './databases';
import { keepDemoAlive, seedDemo } from './demo/seed';
import { devPage } from './devPage';
import { startMetro } from './metro';
import { nothingSent, recordedPushes, recordedTexts, startMailbox } from './standIns';

const { DEV_DATABASE = 'aplomb_dev', HOST = '127.0.0.1' } = process.env;
const filesFolder = path.join(tmpdir(), `${userInfo().username}-${DEV_DATABASE}-files`);

await requireDatabaseServer();
// The database is of no use without its files, which the system may have cleared away.
if (process.argv.includes('--fresh') || !existsSync(filesFolder)) await dropDatabase(DEV_DATABASE);
await mkdir(filesFolder, { recursive: true });

const sent = nothingSent();
const settings = readSettings({
  APP_SECRET: 'for-development-only-and-no-secret-at-all',
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: await ensureDatabase(DEV_DATABASE),
  SMTP_URL: (await startMailbox(sent)).url,
  FILES_DIR: filesFolder,
  OPEN_SIGNUP: 'true',
});
const real = await assembleServices(settings);
const services = { ...real, sms: recordedTexts(sent), push: recordedPushes(sent, real.push) };

const [metro] = await Promise.all([startMetro(), seedDemo(services)]);
const webApp = express.Router().use(
  (_request, response, next) => {
    // The bundler reloads code with eval, which the product's policy forbids.
    response.removeHeader('content-security-policy');
    next();
  },
  devPage(sent),
  metro,
);
const { http } = await serve(services, { webApp, host: HOST });
http.on('upgrade', metro.upgrade);
keepDemoAlive(services);

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(0));
console.log(
  `\nAplomb is at ${settings.PUBLIC_URL}\nAdd /dev to that address for the test logins and every message sent.`,
);
