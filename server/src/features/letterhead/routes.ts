import { letterheadEndpoints } from '@aplomb/domain/reports/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { changeLetterhead, readLetterhead } from './letterhead';

export const letterhead: Feature = {
  routes: [
    route(letterheadEndpoints.read, readLetterhead),
    route(letterheadEndpoints.update, changeLetterhead),
  ],
};
