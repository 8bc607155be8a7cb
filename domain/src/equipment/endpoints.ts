import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { byId, flag, id, instant } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { byJob } from '../interventions/endpoints';
import { defect, defectClosing } from './defect';
import { equipment, equipmentDetails } from './equipment';

const onJob = { ...byJob.shape, at: instant.optional() };

export const equipmentEndpoints = {
  list: endpoint('get', '/equipment', {
    summary: 'List a site’s equipment',
    permission: 'manageCustomers',
    input: z.object({ siteId: id }),
    output: pageOf(equipment),
    follows: ['interventions'],
  }),
  read: endpoint('get', '/equipment/:id', {
    summary: 'Read a piece of equipment',
    permission: 'manageCustomers',
    input: byId,
    output: equipment,
  }),
  create: endpoint('post', '/equipment', {
    summary: 'Add equipment to a site',
    permission: 'manageCustomers',
    input: equipmentDetails.extend({ id: id.optional(), siteId: id }),
    output: equipment,
  }),
  update: endpoint('patch', '/equipment/:id', {
    summary: 'Edit or archive a piece of equipment',
    permission: 'manageCustomers',
    input: equipmentDetails.partial({ kind: true }),
    output: equipment,
  }),
  saveOnJob: endpoint('put', '/interventions/:interventionId/equipment/:id', {
    summary: 'Add or correct equipment at a job’s site, and link it to the job',
    permission: 'workOnJobs',
    input: equipmentDetails.extend(onJob),
    output: equipment,
  }),
  link: endpoint('put', '/interventions/:interventionId/equipment/:id/link', {
    summary: 'Say whether a job is about a piece of its site’s equipment',
    permission: 'workOnJobs',
    input: byId.extend({ ...onJob, linked: z.boolean() }),
    output: nothing,
  }),
};

export const defectEndpoints = {
  list: endpoint('get', '/defects', {
    summary: 'List defects, newest first',
    permission: 'seeAllJobs',
    input: paging.extend({ siteId: id.optional(), open: flag.optional() }),
    output: pageOf(defect),
    follows: ['interventions'],
  }),
  close: endpoint('post', '/defects/:id/close', {
    summary: 'Close a defect from the office',
    permission: 'plan',
    input: defectClosing,
    output: defect,
  }),
  closeOnJob: endpoint('post', '/interventions/:interventionId/defects/:id/close', {
    summary: 'Close a defect of a job’s site',
    permission: 'workOnJobs',
    input: defectClosing.extend(onJob),
    output: defect,
  }),
};
