import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { createJob } from './create';
import { moveJob } from './move';
import { readRecord } from './record';
import { readTimeline } from './timeline';
import { updateJob } from './update';

export const interventions: Feature = {
  routes: [
    route(interventionEndpoints.create, async (acting, input) => ({
      ...(await createJob(acting, input)),
      warnings: [],
    })),
    route(interventionEndpoints.update, async (acting, input) => ({
      ...(await updateJob(acting, input)),
      warnings: [],
    })),
    route(interventionEndpoints.move, async (acting, input) => ({
      ...(await moveJob(acting, input)),
      warnings: [],
    })),
    route(interventionEndpoints.read, readRecord),
    route(interventionEndpoints.timeline, readTimeline),
  ],
};
