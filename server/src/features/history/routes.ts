import { historyEndpoints, noteEndpoints } from '@aplomb/domain/history/endpoints';
import { route, slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { exportBooklet } from './booklet';
import { readFigures } from './figures';
import { listJobs } from './list';
import { addNote, removeNote } from './notes';
import { listReadings } from './readings';
import { exportSpreadsheet } from './spreadsheet';
import { buildMissingReport, readStory } from './story';
import { readVisits } from './visits';

export const history: Feature = {
  routes: [
    route(historyEndpoints.list, listJobs),
    route(historyEndpoints.figures, readFigures),
    route(historyEndpoints.story, readStory),
    route(historyEndpoints.buildReport, buildMissingReport),
    route(historyEndpoints.visits, (acting, { id, ...paging }) =>
      readVisits(acting, { siteId: id, status: 'completed' }, paging),
    ),
    route(historyEndpoints.readings, listReadings),
    route(noteEndpoints.add, addNote),
    route(noteEndpoints.remove, removeNote),
    slowRoute(historyEndpoints.spreadsheet, exportSpreadsheet),
    slowRoute(historyEndpoints.booklet, exportBooklet),
  ],
};
