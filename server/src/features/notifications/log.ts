import type { Received } from '@aplomb/domain/api/endpoint';
import type { Page } from '@aplomb/domain/api/paging';
import { found } from '@aplomb/domain/api/problem';
import type { messageEndpoints } from '@aplomb/domain/notifications/endpoints';
import type { Notification } from '@aplomb/domain/notifications/notification';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { orderDelivery } from './deliver';

export function listMessages(
  { db }: Tenant,
  { limit, cursor, ...filters }: Received<typeof messageEndpoints.list>,
): Promise<Page<Notification>> {
  const messages = db
    .selectFrom('notifications')
    .selectAll()
    .where((eb) => eb.and(filters));
  return readPage(messages, { limit, cursor }, ['createdAt', 'id'], 'desc');
}

export async function retryMessage(tenant: Tenant, { id }: { id: string }): Promise<Notification> {
  const { db } = tenant;
  const message = found(
    await db
      .selectFrom('notifications')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst(),
  );
  if (message.status !== 'failed') return message;
  await orderDelivery(tenant, message);
  return db
    .updateTable('notifications')
    .set({ status: 'queued' })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
