import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { checkBooking } from '../planning/checkBooking';
import { createJob } from './create';
import { moveJob } from './move';
import { readRecord } from './record';
import { readTimeline } from './timeline';
import { editJob } from './update';

export const interventions: Feature = {
  routes: [
    route(interventionEndpoints.create, async (acting, input) =>
      checkBooking(acting, await createJob(acting, input), input),
    ),
    route(interventionEndpoints.update, async (acting, input) => {
      const { job, diff } = await editJob(acting, input);
      return checkBooking(acting, job, diff);
    }),
    route(interventionEndpoints.move, async (acting, input) => {
      const job = await moveJob(acting, input);
      return input.plannedStart ? checkBooking(acting, job, input) : { ...job, warnings: [] };
    }),
    route(interventionEndpoints.read, readRecord),
    route(interventionEndpoints.timeline, readTimeline),
  ],
};
