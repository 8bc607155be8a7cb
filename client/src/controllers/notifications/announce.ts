import { inboxEndpoints } from '@aplomb/domain/notifications/endpoints';
import type { InboxItem } from '@aplomb/domain/notifications/inbox';
import { focusManager, QueryObserver } from '@tanstack/react-query';
import { queryClient, queryOf } from '@/api/queries';
import { toast } from '@/context/feedback';
import { onAlertOpened, raiseAlert } from '@/device/alerts';
import { i18n } from '@/i18n';
import { choicesOf, choose } from '@/offline/choices';
import { openNotice } from './useInbox';

// The bell's own query, so that both cost one request.
export const unreadQuery = queryOf(inboxEndpoints.list, { unread: true, limit: 9 });
const REMEMBERED = 200;

async function announce(notice: InboxItem, inFront: boolean): Promise<void> {
  const urgent = notice.priority === 'high';
  if (inFront) {
    toast(notice.title, {
      kind: urgent ? 'warning' : 'notice',
      action: { label: i18n.t('field:open'), run: () => openNotice(notice) },
    });
  }
  if (urgent || !inFront) await raiseAlert(notice);
}

/** Announces each notice once. Those that a new device finds waiting are left to the bell. */
export async function announceNew(
  userId: string,
  unread: InboxItem[],
  inFront: boolean,
): Promise<void> {
  const { announcedIds } = await choicesOf(userId);
  const fresh = unread.filter(({ id }) => !announcedIds?.includes(id));
  if (announcedIds && fresh.length === 0) return;
  choose(userId, {
    announcedIds: [...fresh.map(({ id }) => id), ...(announcedIds ?? [])].slice(0, REMEMBERED),
  });
  if (!announcedIds) return;

  // Reading one brings an older one into the page, below those already announced.
  const firstKnown = unread.findIndex(({ id }) => announcedIds.includes(id));
  const news = firstKnown < 0 ? fresh : unread.slice(0, firstKnown);
  for (const notice of news.reverse()) await announce(notice, inFront);
}

export function followInbox(userId: string): () => void {
  const stopOpening = onAlertOpened(openNotice);
  const stopWatching = new QueryObserver(queryClient, unreadQuery).subscribe(
    ({ data, isFetching }) => {
      if (data?.items && !isFetching)
        void announceNew(userId, data.items, focusManager.isFocused());
    },
  );
  return () => {
    stopOpening();
    stopWatching();
  };
}
