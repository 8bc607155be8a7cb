import { fieldEndpoints } from '@aplomb/domain/field/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { readDays } from './days';
import { performAction } from './perform';
import { listConflicts, reviewConflict } from './review';

export const field: Feature = {
  routes: [
    route(fieldEndpoints.days, readDays),
    route(fieldEndpoints.act, performAction),
    route(fieldEndpoints.conflicts, listConflicts),
    route(fieldEndpoints.review, reviewConflict),
  ],
};
