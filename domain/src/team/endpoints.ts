import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { invitation, user, userChanges } from './user';

export const teamEndpoints = {
  list: endpoint('get', '/users', {
    summary: 'List the team by name',
    permission: 'seeTeam',
    input: paging,
    output: pageOf(user),
  }),
  read: endpoint('get', '/users/:id', {
    summary: 'Read a member of the team',
    permission: 'seeTeam',
    input: byId,
    output: user,
  }),
  invite: endpoint('post', '/users', {
    summary: 'Invite someone by email',
    permission: 'manageTeam',
    input: invitation,
    output: user.extend({ inviteUrl: z.string() }),
  }),
  update: endpoint('patch', '/users/:id', {
    summary: 'Change or deactivate a member of the team',
    permission: 'manageTeam',
    input: userChanges,
    output: user,
  }),
};
