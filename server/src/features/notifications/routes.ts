import { inboxEndpoints, messageEndpoints } from '@aplomb/domain/notifications/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { deliverMessage } from './deliver';
import { listInbox, markRead } from './inbox';
import { listMessages, retryMessage } from './log';

export const notifications: Feature = {
  routes: [
    route(messageEndpoints.list, listMessages),
    route(messageEndpoints.retry, retryMessage),
    route(inboxEndpoints.list, listInbox),
    route(inboxEndpoints.markRead, markRead),
  ],
  tasks: [deliverMessage],
};
