import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { maintenancePlan, newPlan } from './plan';

export const maintenanceEndpoints = {
  list: endpoint('get', '/maintenance-plans', {
    summary: 'List maintenance plans, newest first',
    permission: 'plan',
    input: paging.extend({ siteId: id.optional() }),
    output: pageOf(maintenancePlan),
  }),
  create: endpoint('post', '/maintenance-plans', {
    summary: 'Repeat a job type at a site, and make the visits that are soon due',
    permission: 'plan',
    input: newPlan,
    output: maintenancePlan,
  }),
  update: endpoint('patch', '/maintenance-plans/:id', {
    summary: 'Edit, pause or resume a plan; visits already made stay as they are',
    permission: 'plan',
    input: newPlan.omit({ siteId: true }).partial().extend({ id }),
    output: maintenancePlan,
  }),
};
