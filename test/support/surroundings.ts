import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { nothingSent, startMailbox } from '../../dev/standIns';

/** What a server needs around it: a database, a folder and a local SMTP server, all its own. */
export async function surroundings() {
  const database = `aplomb_test_${randomUUID().slice(0, 8)}`;
  const sent = nothingSent();
  const mailbox = await startMailbox(sent);
  const environment = {
    DATABASE_URL: await ensureDatabase(database),
    APP_SECRET: randomUUID(),
    SMTP_URL: mailbox.url,
    FILES_DIR: await mkdtemp(path.join(tmpdir(), 'aplomb-')),
  };
  const clear = () =>
    Promise.all([
      mailbox.close(),
      dropDatabase(database),
      rm(environment.FILES_DIR, { recursive: true }),
    ]);
  return { environment, sent, mailbox, clear };
}
