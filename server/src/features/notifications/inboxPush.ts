import { inCompany } from '../../db/tenant';
import type { PushSender } from '../../services/pushSender';
import type { Services } from '../../services/services';
import { signal } from '../live/signal';

/** Push with no vendor: the notice lands in the inbox, and the live stream tells the app. */
export function inboxPush(services: () => Services): PushSender {
  return {
    send: (userId, title, body, priority, { companyId, ...context }) =>
      inCompany(services(), { companyId }, async (tenant) => {
        await tenant.db
          .insertInto('inboxItems')
          .values({ ...context, userId, title, body, priority })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        await signal(tenant, 'inbox', { userIds: [userId] });
      }),
  };
}
