import { once } from 'node:events';
import { rename, rm, symlink } from 'node:fs/promises';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { onServer, requireDatabaseServer } from '../../dev/databases';
import { createFirm } from '../support/firm';
import { startProcess } from '../support/processes';
import { surroundings } from '../support/surroundings';
import { stubborn, workThrough } from './load';
import { relayTo } from './relay';
import { until, verifyCopiesShareState, verifyNothingLost } from './verify';

const SERVER = 'server/dist/main.js';

/** The server is given a link to the folder, and the link is pointed elsewhere. */
async function linkTo(folder: string) {
  const link = `${folder}-link`;
  const pointAt = (target) =>
    symlink(target, `${link}-next`).then(() => rename(`${link}-next`, link));
  await pointAt(folder);
  return { url: link, cut: () => pointAt('/dev/null'), mend: () => pointAt(folder) };
}

await requireDatabaseServer();
const around = await surroundings();
const { DATABASE_URL, SMTP_URL, FILES_DIR } = around.environment;
const { S3_ENDPOINT } = process.env;
const textKeys = [];
const gateway = createServer((request, response) => {
  textKeys.push(request.headers['idempotency-key']);
  request.resume().on('end', () => response.end());
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');
const [mail, texts] = [
  await relayTo(SMTP_URL),
  await relayTo(`http://127.0.0.1:${gateway.address().port}`),
];
const files = await (S3_ENDPOINT ? relayTo(S3_ENDPOINT) : linkTo(FILES_DIR));
const environment = {
  ...around.environment,
  SMTP_URL: mail.url,
  SMS_GATEWAY_URL: texts.url,
  [S3_ENDPOINT ? 'S3_ENDPOINT' : 'FILES_DIR']: files.url,
};

const copies = await Promise.all([
  startProcess(SERVER, environment),
  startProcess(SERVER, environment),
]);
const urls = copies.map(({ url }) => url);
const database = new pg.Client(DATABASE_URL);
await database.connect();
console.log(
  `Two copies started together on an empty database, with files in ${S3_ENDPOINT ? 'S3' : 'a folder'}.`,
);

async function killAndRestart(index: number) {
  await copies[index].stop('SIGKILL');
  copies[index] = await startProcess(SERVER, { ...environment, PORT: new URL(urls[index]).port });
}

async function takeAway(seconds: number, ...services) {
  for (const service of services) await service.cut();
  await sleep(seconds * 1000);
  for (const service of services) await service.mend();
}

const isRendering = async () =>
  (
    await database.query(
      `select from graphile_worker.jobs where task_identifier = 'build_report' and locked_at is not null`,
    )
  ).rowCount;
const midPdf = () => until('a report is being built', isRendering, 5);
const cutConnections = () =>
  database.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
  );
const admit = (anyone: boolean) =>
  onServer(`alter database ${database.database} allow_connections ${anyone}`);
const postgres = { cut: () => admit(false).then(cutConnections), mend: () => admit(true) };
const faults = {
  'Killing a copy mid-write': () => killAndRestart(0),
  'Killing both copies mid-PDF': () => midPdf().then(() => Promise.all([0, 1].map(killAndRestart))),
  'Cutting every database connection': cutConnections,
  'Taking the database away mid-PDF': () => midPdf().then(() => takeAway(60, postgres)),
  'Taking the file store away mid-PDF': () => midPdf().then(() => takeAway(45, files)),
  'Taking SMTP and the text gateway away': () => takeAway(45, mail, texts),
};

try {
  const firm = await createFirm({ url: urls[0] });
  await verifyCopiesShareState(urls, firm);
  const tally = { retries: 0 };
  const admin = stubborn(urls, firm.admin, tally);
  const crew = [await firm.hire(), await firm.hire(), await firm.hire()];

  let running = true;
  const inflict = async () => {
    for (const [name, fault] of Object.entries(faults)) {
      await sleep(4000);
      console.log(`${name}…`);
      await fault();
    }
    running = false;
  };
  const [, ...done] = await Promise.all([
    inflict(),
    ...crew.map((person) =>
      workThrough(admin, stubborn(urls, person, tally), person.id, () => running),
    ),
  ]);
  console.log(`${tally.retries} requests had to be sent again.`);
  await verifyNothingLost(admin, done.flat(), around.sent.emails, textKeys);
  const exits = await Promise.all(copies.map((copy) => copy.stop()));
  if (exits.some((code) => code !== 0)) throw new Error(`The copies ended with ${exits}.`);
  console.log('Both copies lived through it all and shut down cleanly. The fault run passed.');
} catch (error) {
  console.error(error);
  process.exitCode = 1;
}
await database.end();
await Promise.all([around.clear(), rm(`${FILES_DIR}-link`, { force: true })]);
process.exit();
