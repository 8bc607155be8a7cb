import { fileEndpoints } from '@aplomb/domain/files/endpoints';
import { fileTypeFromBuffer } from 'file-type';
import { slowRoute } from '../../http/route';
import { ensurePdf } from '../billing/pdf';
import type { Feature } from '../feature';
import { readFileFor } from './access';
import { removeFiles, sweepUnclaimed } from './discard';
import { readBytes, removeBytes, storeBytes } from './storage';
import type { StoredFile } from './tables';

export const files: Feature = {
  routes: [
    slowRoute(fileEndpoints.upload, async (visit) => {
      const facts = await storeBytes(visit, (await visit.upload()).bytes);
      const stored = await visit.commit(({ db }) =>
        db.insertInto('files').values(facts).returning('id as fileKey').executeTakeFirstOrThrow(),
      );
      const wasRepeat = stored.fileKey !== facts.id;
      if (wasRepeat) await removeBytes(visit, facts.id);
      return stored;
    }),
    slowRoute(fileEndpoints.read, async (visit, { key, size }) => {
      const find = (): Promise<StoredFile> => visit.transact((acting) => readFileFor(acting, key));
      // A document has its PDF's key from the moment it is issued, a little before the file.
      const file = await find().catch(() => ensurePdf(visit, key).then(find));
      const isPicture = file.kind === 'image';
      const body = await readBytes(visit, file.id, isPicture ? size : undefined);
      const picture = isPicture ? await fileTypeFromBuffer(body) : undefined;
      return { body, contentType: picture?.mime ?? file.contentType, inline: true };
    }),
  ],
  tasks: [removeFiles, sweepUnclaimed],
};
