import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, id } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { newPhoto, newReportEntry, newSignature, photo, reportEntry, signature } from './captures';
import { timelineEvent } from './events';
import {
  interventionChanges,
  newIntervention,
  savedIntervention,
  statusMove,
} from './intervention';
import { jobRecord } from './record';

export const byJob = z.object({ interventionId: id });

export const interventionEndpoints = {
  create: endpoint('post', '/interventions', {
    summary: 'Log a job, and book it if it has a technician and a start',
    permission: 'plan',
    input: newIntervention,
    output: savedIntervention,
  }),
  update: endpoint('patch', '/interventions/:id', {
    summary: 'Edit, move or reassign a job',
    permission: 'plan',
    input: interventionChanges,
    output: savedIntervention,
  }),
  read: endpoint('get', '/interventions/:id', {
    summary: 'Read a job with all that was captured',
    permission: 'workOnJobs',
    input: byId,
    output: jobRecord,
    follows: ['interventions'],
  }),
  move: endpoint('post', '/interventions/:id/status', {
    summary: 'Move a job to another status',
    permission: 'workOnJobs',
    input: statusMove.extend({ id }),
    output: savedIntervention,
  }),
  timeline: endpoint('get', '/interventions/:id/timeline', {
    summary: 'List a job’s events, oldest first',
    permission: 'workOnJobs',
    input: paging.extend({ id }),
    output: pageOf(timelineEvent),
    follows: ['interventions'],
  }),
};

export const captureEndpoints = {
  addPhoto: endpoint('post', '/interventions/:interventionId/photos', {
    summary: 'Add a before or after photo',
    permission: 'workOnJobs',
    input: newPhoto.extend(byJob.shape),
    output: photo,
  }),
  addReportEntry: endpoint('post', '/interventions/:interventionId/report-entries', {
    summary: 'Add typed or dictated words to the report',
    permission: 'workOnJobs',
    input: newReportEntry.safeExtend(byJob.shape),
    output: reportEntry,
  }),
  sign: endpoint('post', '/interventions/:interventionId/signature', {
    summary: 'Add the customer’s signature',
    permission: 'workOnJobs',
    input: newSignature.extend(byJob.shape),
    output: signature,
  }),
};
