import { found } from '@aplomb/domain/api/problem';
import { inboxEndpoints, messageEndpoints } from '@aplomb/domain/notifications/endpoints';
import { readPage } from '../../db/paging';
import { route } from '../../http/route';
import { enqueue } from '../../queue/task';
import type { Feature } from '../feature';
import { signal } from '../live/signal';
import { deliverMessage } from './deliver';

export const notifications: Feature = {
  routes: [
    route(messageEndpoints.list, ({ db }, { limit, cursor, ...filters }) => {
      const messages = db
        .selectFrom('notifications')
        .selectAll()
        .where((eb) => eb.and(filters));
      return readPage(messages, { limit, cursor }, ['createdAt', 'id'], 'desc');
    }),
    route(messageEndpoints.retry, async (acting, { id }) => {
      const { db } = acting;
      const message = found(
        await db
          .selectFrom('notifications')
          .selectAll()
          .where('id', '=', id)
          .forUpdate()
          .executeTakeFirst(),
      );
      if (message.status !== 'failed') return message;
      await enqueue(acting, deliverMessage, { id });
      return db
        .updateTable('notifications')
        .set({ status: 'queued' })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
    }),
    route(inboxEndpoints.list, ({ db, user }, { unread, ...paging }) => {
      const items = db.selectFrom('inboxItems').selectAll().where('userId', '=', user.id);
      return readPage(
        unread ? items.where('readAt', 'is', null) : items,
        paging,
        ['createdAt', 'id'],
        'desc',
      );
    }),
    route(inboxEndpoints.markRead, async (acting, chosen) => {
      const userId = acting.user.id;
      await acting.db
        .updateTable('inboxItems')
        .set({ readAt: acting.now })
        .where((eb) => eb.and({ ...chosen, userId }))
        .where('readAt', 'is', null)
        .execute();
      await signal(acting, 'inbox', { userIds: [userId] });
      return {};
    }),
  ],
  tasks: [deliverMessage],
};
