import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { byId, code, flag, id } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { inboxItem } from './inbox';
import { channel, deliveryStatus, notification } from './notification';

const messageFilters = z
  .object({ channel, status: deliveryStatus, template: code, interventionId: id, customerId: id })
  .partial();

export const messageEndpoints = {
  list: endpoint('get', '/notifications', {
    summary: 'List emails, texts and pushes, newest first',
    permission: 'seeMessages',
    input: messageFilters.extend(paging.shape),
    output: pageOf(notification),
    follows: ['messages'],
  }),
  retry: endpoint('post', '/notifications/:id/retry', {
    summary: 'Try a failed message again',
    permission: 'seeMessages',
    input: byId,
    output: notification,
  }),
};

export const inboxEndpoints = {
  list: endpoint('get', '/inbox', {
    summary: 'List one’s own notices, newest first',
    permission: 'signedIn',
    input: paging.extend({ unread: flag.optional() }),
    output: pageOf(inboxItem),
    follows: ['inbox'],
  }),
  markRead: endpoint('post', '/inbox/read', {
    summary: 'Mark one notice as read, or all of them',
    permission: 'signedIn',
    input: byId.partial(),
    output: nothing,
  }),
};
