import { z } from 'zod';
import { download, endpoint, nothing } from '../api/endpoint';
import { byId, id, requiredText } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { byJob } from '../interventions/endpoints';
import { figures, listedJob, selection } from './selection';
import { jobNote, story } from './story';
import { readingSeries, visit } from './visit';

export const historyEndpoints = {
  list: endpoint('get', '/interventions', {
    summary: 'List or search jobs, newest first',
    permission: 'workOnJobs',
    input: selection.extend(paging.shape),
    output: pageOf(listedJob),
    follows: ['interventions'],
  }),
  figures: endpoint('get', '/interventions/figures', {
    summary: 'Sum up a selection of jobs',
    permission: 'seeAllJobs',
    input: selection,
    output: figures,
  }),
  spreadsheet: endpoint('get', '/interventions/export.csv', {
    summary: 'Export a selection of jobs as a spreadsheet',
    permission: 'seeAllJobs',
    input: selection,
    output: download,
  }),
  booklet: endpoint('get', '/interventions/export.pdf', {
    summary: 'Export a site’s or a customer’s history as one PDF',
    permission: 'seeAllJobs',
    input: selection,
    output: download,
  }),
  story: endpoint('get', '/interventions/:id/story', {
    summary: 'Read a job with its timeline, internal notes and linked jobs',
    permission: 'seeAllJobs',
    input: byId,
    output: story,
    follows: ['interventions'],
  }),
  buildReport: endpoint('post', '/interventions/:id/reports', {
    summary: 'Build the report of a completed job that has none, without emailing it',
    permission: 'plan',
    input: byId,
    output: nothing,
  }),
  visits: endpoint('get', '/sites/:id/visits', {
    summary: 'List the completed visits to a site that the caller may read, newest first',
    permission: 'workOnJobs',
    input: paging.extend({ id }),
    output: pageOf(visit),
    follows: ['interventions'],
  }),
  readings: endpoint('get', '/equipment/:id/readings', {
    summary: 'List the readings taken on a piece of equipment, measure by measure',
    permission: 'seeAllJobs',
    input: byId,
    output: pageOf(readingSeries),
    follows: ['interventions'],
  }),
};

export const noteEndpoints = {
  add: endpoint('post', '/interventions/:interventionId/notes', {
    summary: 'Add an internal note, which only the office reads',
    permission: 'plan',
    input: z.object({ ...byJob.shape, id: id.optional(), text: requiredText(4000) }),
    output: jobNote,
  }),
  remove: endpoint('delete', '/interventions/:interventionId/notes/:id', {
    summary: 'Remove one’s own internal note',
    permission: 'plan',
    input: byJob.extend({ id }),
    output: nothing,
  }),
};
