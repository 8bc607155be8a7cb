import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { pageOf } from '../api/paging';
import { byJob } from '../interventions/endpoints';
import { checklistAnswers, instrumentChoice, jobChecklist } from './checklist';
import { checklistTemplate, newChecklistTemplate } from './template';

export const checklistEndpoints = {
  answer: endpoint('put', '/interventions/:interventionId/checklists/:referenceCode', {
    summary: 'Answer some or all items of a job’s checklist',
    permission: 'workOnJobs',
    input: checklistAnswers.extend(byJob.shape),
    output: jobChecklist,
  }),
  instruments: endpoint('get', '/instrument-choices', {
    summary: 'List the instruments that a technician can name on a checklist',
    permission: 'workOnJobs',
    input: nothing,
    output: pageOf(instrumentChoice),
  }),
  list: endpoint('get', '/checklists', {
    summary: 'List the latest version of each checklist',
    permission: 'manageTrades',
    input: nothing,
    output: pageOf(checklistTemplate),
  }),
  create: endpoint('post', '/checklists', {
    summary: 'Add a checklist',
    permission: 'manageTrades',
    input: newChecklistTemplate,
    output: checklistTemplate,
  }),
  revise: endpoint('patch', '/checklists/:referenceCode', {
    summary: 'Edit or archive a checklist, as its next version',
    permission: 'manageTrades',
    input: newChecklistTemplate
      .partial()
      .required({ referenceCode: true })
      .extend({ version: z.int32().optional() }),
    output: checklistTemplate,
  }),
};
