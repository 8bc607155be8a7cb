import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { flag, id, instant } from '../api/fields';
import { pageOf } from '../api/paging';
import { byJob } from '../interventions/endpoints';
import { material, materialLine, MAX_LABOUR_MIN } from './material';
import { newPriceItem, part, priceItem } from './priceList';

export const priceEndpoints = {
  list: endpoint('get', '/price-list', {
    summary: 'List parts, the hourly rate and the travel charge; with `all`, those out of use too',
    permission: 'bill',
    input: z.object({ all: flag.optional() }),
    output: pageOf(priceItem),
  }),
  parts: endpoint('get', '/parts', {
    summary: 'List the price list’s parts, without their prices',
    permission: 'workOnJobs',
    input: nothing,
    output: pageOf(part),
  }),
  create: endpoint('post', '/price-list', {
    summary: 'Add an entry to the price list',
    permission: 'manageTrades',
    input: newPriceItem,
    output: priceItem,
  }),
  update: endpoint('patch', '/price-list/:code', {
    summary: 'Edit or archive an entry of the price list',
    permission: 'manageTrades',
    input: newPriceItem.partial().required({ code: true }),
    output: priceItem,
  }),
};

export const materialEndpoints = {
  save: endpoint('put', '/interventions/:interventionId/materials/:id', {
    summary: 'Add or correct a line of materials',
    permission: 'workOnJobs',
    input: materialLine.extend(byJob.shape),
    output: material,
  }),
  remove: endpoint('delete', '/interventions/:interventionId/materials/:id', {
    summary: 'Remove a line of materials',
    permission: 'workOnJobs',
    input: byJob.extend({ id, at: instant.optional() }),
    output: nothing,
  }),
  setLabour: endpoint('put', '/interventions/:interventionId/labour', {
    summary: 'Correct the labour, or with null go back to the time on site',
    permission: 'workOnJobs',
    input: byJob.extend({
      minutes: z.int().min(0).max(MAX_LABOUR_MIN).nullable(),
      at: instant.optional(),
    }),
    output: nothing,
  }),
};
