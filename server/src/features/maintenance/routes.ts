import { maintenanceEndpoints } from '@aplomb/domain/maintenance/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { generateVisits } from './generate';
import { createPlan, listPlans, updatePlan } from './plans';

export const maintenance: Feature = {
  routes: [
    route(maintenanceEndpoints.list, listPlans),
    route(maintenanceEndpoints.create, createPlan),
    route(maintenanceEndpoints.update, updatePlan),
  ],
  tasks: [generateVisits],
};
