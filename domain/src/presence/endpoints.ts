import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { id, instant, latitude, longitude } from '../api/fields';
import { workBreak } from './breaks';
import { locationFix } from './locationFix';

export const presenceEndpoints = {
  startBreak: endpoint('post', '/breaks', {
    summary: 'Start a break',
    permission: 'workOnJobs',
    input: z.object({ id: id.optional(), start: instant.optional() }),
    output: workBreak,
  }),
  endBreak: endpoint('patch', '/breaks/:id', {
    summary: 'End a break',
    permission: 'workOnJobs',
    input: z.object({ id, end: instant.optional() }),
    output: workBreak,
  }),
  addFix: endpoint('post', '/location-fixes', {
    summary: 'Share one’s position while a job is under way',
    permission: 'workOnJobs',
    input: z.object({
      id: id.optional(),
      interventionId: id.nullish(),
      lat: latitude,
      lng: longitude,
      accuracyM: z.number().min(0),
      at: instant.optional(),
    }),
    output: locationFix,
  }),
};
