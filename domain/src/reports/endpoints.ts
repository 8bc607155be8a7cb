import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { byId, email } from '../api/fields';
import { pageOf } from '../api/paging';
import { letterhead, letterheadChanges } from './letterhead';
import { report } from './report';

export const reportEndpoints = {
  list: endpoint('get', '/interventions/:id/reports', {
    summary: 'List the versions of a job’s report, newest first, with their emails',
    permission: 'seeAllJobs',
    input: byId,
    output: pageOf(report),
    follows: ['interventions', 'messages'],
  }),
  send: endpoint('post', '/reports/:id/send', {
    summary: 'Email a report to its customer, or to another address',
    permission: 'plan',
    input: byId.extend({ to: email.optional() }),
    output: report,
  }),
  retry: endpoint('post', '/reports/:id/retry', {
    summary: 'Try again to build a report that failed',
    permission: 'plan',
    input: byId,
    output: report,
  }),
};

export const letterheadEndpoints = {
  read: endpoint('get', '/letterhead', {
    summary: 'Read the logo, colour, footer and sections of the company’s documents',
    permission: 'signedIn',
    input: nothing,
    output: letterhead,
  }),
  update: endpoint('patch', '/letterhead', {
    summary: 'Change the letterhead of documents to come',
    permission: 'manageCompany',
    input: letterheadChanges,
    output: letterhead,
  }),
  preview: endpoint('post', '/letterhead/preview', {
    summary: 'Draw a specimen report with unsaved changes, as one data URL a page',
    permission: 'manageCompany',
    input: letterheadChanges,
    output: z.object({ pages: z.array(z.string()) }),
  }),
};
