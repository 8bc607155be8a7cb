import type { Tenant } from '../../db/tenant';
import { signal } from '../live/signal';
import { type Content, summarise } from './content';
import { orderDelivery } from './deliver';

export interface Message {
  /** An email address, a phone number or, for a push, a user's id. */
  recipient: string;
  template: string;
  content: Content;
  /** A second message with the same key is dropped. */
  onceKey?: string;
  interventionId?: string | null;
  customerId?: string | null;
  /** The member of staff whom it is for, and the one whom it names: it goes when either is anonymised. */
  userId?: string;
  namedUserId?: string;
}

/** Returns the notification's id, or null if its `onceKey` was already used. */
export async function queueMessage(
  tenant: Tenant,
  { content, ...message }: Message,
): Promise<string | null> {
  const sealed = await tenant.services.secrets.seal(JSON.stringify(content));
  const queued = await tenant.db
    .insertInto('notifications')
    .values({ ...message, channel: content.channel, summary: summarise(content), content: sealed })
    .onConflict((conflict) => conflict.columns(['companyId', 'onceKey']).doNothing())
    .returning(['id', 'channel'])
    .executeTakeFirst();
  if (!queued) return null;

  await orderDelivery(tenant, queued);
  await signal(tenant, 'messages', { office: true });
  return queued.id;
}
