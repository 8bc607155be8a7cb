import { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import { tradeEndpoints } from '@aplomb/domain/trades/endpoints';
import { wholeList } from '../../db/paging';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { listTrades } from './list';

export const trades: Feature = {
  routes: [
    route(tradeEndpoints.list, listTrades),
    route(checklistEndpoints.instruments, async ({ db }) =>
      wholeList(await db.selectFrom('instruments').selectAll().orderBy('name').execute()),
    ),
  ],
};
