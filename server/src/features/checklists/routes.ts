import { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import { wholeList } from '../../db/paging';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { answerChecklist } from './answer';
import { listInstruments } from './queries';
import { pinChecklists } from './sheets';
import { createTemplate, latestTemplates, reviseTemplate } from './templates';

export const checklists: Feature = {
  routes: [
    route(checklistEndpoints.answer, answerChecklist),
    route(checklistEndpoints.instruments, async (acting) =>
      wholeList(await listInstruments(acting)),
    ),
    route(checklistEndpoints.list, async (acting) =>
      wholeList([...(await latestTemplates(acting)).values()]),
    ),
    route(checklistEndpoints.create, createTemplate),
    route(checklistEndpoints.revise, reviseTemplate),
  ],
  listeners: [pinChecklists],
};
