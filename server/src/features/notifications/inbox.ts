import type { Page, Paging } from '@aplomb/domain/api/paging';
import type { InboxItem } from '@aplomb/domain/notifications/inbox';
import { readPage } from '../../db/paging';
import type { Acting } from '../../db/tenant';
import { signal } from '../live/signal';

export function listInbox(
  { db, user }: Acting,
  { unread, ...paging }: Paging & { unread?: boolean },
): Promise<Page<InboxItem>> {
  const own = db.selectFrom('inboxItems').selectAll().where('userId', '=', user.id);
  const items = unread ? own.where('readAt', 'is', null) : own;
  return readPage(items, paging, ['createdAt', 'id'], 'desc');
}

/** With no id, all of the person's notices. */
export async function markRead(
  acting: Acting,
  chosen: { id?: string },
): Promise<Record<string, never>> {
  const userId = acting.user.id;
  await acting.db
    .updateTable('inboxItems')
    .set({ readAt: acting.now })
    .where((eb) => eb.and({ ...chosen, userId }))
    .where('readAt', 'is', null)
    .execute();
  await signal(acting, 'inbox', { userIds: [userId] });
  return {};
}
