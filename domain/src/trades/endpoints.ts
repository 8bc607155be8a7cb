import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { flag } from '../api/fields';
import { pageOf } from '../api/paging';
import { jobType, newJobType, newTrade, trade } from './trade';

export const tradeEndpoints = {
  list: endpoint('get', '/trades', {
    summary: 'List the firm’s trades and job types; with `all`, those switched off or archived too',
    permission: 'signedIn',
    input: z.object({ all: flag.optional() }),
    output: pageOf(trade),
  }),
  create: endpoint('post', '/trades', {
    summary: 'Add a trade',
    permission: 'manageTrades',
    input: newTrade,
    output: trade,
  }),
  update: endpoint('patch', '/trades/:code', {
    summary: 'Edit a trade, or switch it on or off',
    permission: 'manageTrades',
    input: newTrade.partial().required({ code: true }),
    output: trade,
  }),
  createJobType: endpoint('post', '/job-types', {
    summary: 'Add a job type',
    permission: 'manageTrades',
    input: newJobType,
    output: jobType,
  }),
  updateJobType: endpoint('patch', '/job-types/:code', {
    summary: 'Edit or archive a job type',
    permission: 'manageTrades',
    input: newJobType.omit({ trade: true }).partial().required({ code: true }),
    output: jobType,
  }),
};
