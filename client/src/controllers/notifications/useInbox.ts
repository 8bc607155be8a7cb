import { inboxEndpoints } from '@aplomb/domain/notifications/endpoints';
import type { InboxItem } from '@aplomb/domain/notifications/inbox';
import { type Href, router } from 'expo-router';
import { change, type RemoteList, useRemoteList } from '@/api/queries';

export function openNotice({ id, link }: Pick<InboxItem, 'id' | 'link'>): void {
  // With no connection it stays unread, and the job still opens from the device.
  change(inboxEndpoints.markRead, { id }).catch(() => undefined);
  if (link) router.push(link as Href);
}

export function useInbox(): { notices: RemoteList<InboxItem>; markAllRead(): Promise<unknown> } {
  return {
    notices: useRemoteList(inboxEndpoints.list, {}),
    markAllRead: () => change(inboxEndpoints.markRead, {}),
  };
}
