import type { InboxItem } from '@aplomb/domain/notifications/inbox';
import type { Notification } from '@aplomb/domain/notifications/notification';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    notifications: Row<
      Notification & {
        content: string;
        onceKey: string | null;
        userId: string | null;
        namedUserId: string | null;
      },
      'status' | 'attempts' | 'createdAt'
    >;
    inboxItems: Row<InboxItem & { userId: string }, 'createdAt'>;
  }
}
