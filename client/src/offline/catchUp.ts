import { queryClient } from '@/api/queries';
import { restoredSession } from '@/api/session';
import { announceNew, unreadQuery } from '@/controllers/notifications/announce';
import { fetchKeptQueries, openCache } from './cache';
import { fieldKitOf } from './fieldKit';

/** What a phone does with a few seconds in the background, the most urgent first. */
export async function catchUp(): Promise<void> {
  const userId = (await restoredSession())?.user.id;
  if (!userId) return;
  const { send, daysQuery } = fieldKitOf(userId);
  // A query that failed as the app left the front waits there to retry, and would be joined.
  await queryClient.cancelQueries();
  const unread = await queryClient.fetchQuery({ ...unreadQuery, retry: false });
  await announceNew(userId, unread.items, false);
  await openCache(userId);
  await queryClient.fetchQuery({ ...daysQuery, retry: false });
  await send();
  void fetchKeptQueries(userId);
}
