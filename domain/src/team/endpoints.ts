import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { invitation, user, userChanges } from './user';

const invited = user.extend({ inviteUrl: z.string() });
export type Invited = z.infer<typeof invited>;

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
    output: invited,
  }),
  inviteAgain: endpoint('post', '/users/:id/invitation', {
    summary: 'Send a new invitation, which replaces the last',
    permission: 'manageTeam',
    input: byId,
    output: invited,
  }),
  withdraw: endpoint('delete', '/users/:id/invitation', {
    summary: 'Withdraw an invitation',
    permission: 'manageTeam',
    input: byId,
    output: user,
  }),
  resetAuthenticator: endpoint('delete', '/users/:id/authenticator', {
    summary: 'Reset a lost authenticator',
    permission: 'manageTeam',
    input: byId,
    output: user,
  }),
  workload: endpoint('get', '/users/:id/workload', {
    summary: 'Count someone’s coming jobs and name those under way',
    permission: 'seeTeam',
    input: byId,
    output: z.object({ coming: z.number(), underWay: z.array(z.string()) }),
  }),
  update: endpoint('patch', '/users/:id', {
    summary: 'Change or deactivate a member of the team',
    permission: 'manageTeam',
    input: userChanges,
    output: user,
  }),
};
