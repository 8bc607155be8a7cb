import { importEndpoint } from '@aplomb/domain/customers/import';
import { slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { importTable } from './importTable';
import { placeSites } from './placeSites';
import { readTable } from './table';

export const customerImport: Feature = {
  routes: [
    slowRoute(importEndpoint, async (visit, options) => {
      const table = await readTable((await visit.upload()).bytes);
      const run = options.preview ? visit.transact : visit.commit;
      return run((acting) => importTable(acting, table, options));
    }),
  ],
  tasks: [placeSites],
};
