import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { byId, id, out } from '../api/fields';
import { pageOf } from '../api/paging';
import { loggedAction } from './actions';
import { conflict, decision } from './conflict';
import { fieldDays } from './days';
import './events';

export const fieldEndpoints = {
  days: endpoint('get', '/field/days', {
    summary: 'Read one’s own jobs for today and the next 7 days, with breaks and conflicts',
    permission: 'workOnJobs',
    input: nothing,
    output: fieldDays,
    follows: ['interventions', 'availability'],
  }),
  act: endpoint('post', '/field/actions', {
    summary: 'Deliver an action that a phone logged, with or without a signal',
    permission: 'workOnJobs',
    input: loggedAction,
    output: z.object({ id: out.id }),
  }),
  conflicts: endpoint('get', '/interventions/:id/conflicts', {
    summary: 'List the work that crossed an office change and awaits review',
    permission: 'plan',
    input: byId,
    output: pageOf(conflict),
    follows: ['interventions'],
  }),
  review: endpoint('post', '/conflicts/:id/review', {
    summary: 'Keep the office’s plan, or accept the work as done',
    permission: 'plan',
    input: z.object({ id, decision }),
    output: nothing,
  }),
};
