import { availabilityEndpoints, planningEndpoints } from '@aplomb/domain/planning/endpoints';
import { daySpan } from '@aplomb/domain/time/calendar';
import { wholeList } from '../../db/paging';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { updateJob } from '../interventions/update';
import { addAbsence, listAbsences, removeAbsence, setWorkingHours } from './availability';
import { checkBooking } from './checkBooking';
import { handOverAbsence } from './handOver';
import { lastFixes, pinsOn } from './mapQueries';
import { listToPlan, readSituation } from './queries';
import { chaseUnseen, markSeen } from './seen';
import { tellOfficeOfPostponement } from './tellOffice';
import { tellTechnician, tellTechnicianOfChanges } from './tellTechnician';

export const planning: Feature = {
  routes: [
    route(planningEndpoints.plan, (acting, { from, to }) =>
      readSituation(acting, daySpan(from, acting.company.timeZone, to)),
    ),
    route(planningEndpoints.toPlan, listToPlan),
    route(planningEndpoints.rebook, async (acting, { moves }) => {
      // Every job moves before any is judged, since one may be making room for another.
      const moved = [];
      for (const move of moves) moved.push({ move, job: await updateJob(acting, move) });
      const judged = [];
      for (const { job, move } of moved) judged.push(await checkBooking(acting, job, move));
      return wholeList(judged);
    }),
    route(planningEndpoints.pins, (acting, { date }) => pinsOn(acting, date).then(wholeList)),
    route(planningEndpoints.positions, (acting) => lastFixes(acting).then(wholeList)),
    route(planningEndpoints.markSeen, markSeen),
    route(availabilityEndpoints.listAbsences, listAbsences),
    route(availabilityEndpoints.addAbsence, addAbsence),
    route(availabilityEndpoints.handOver, (acting, input) =>
      handOverAbsence(acting, input).then(wholeList),
    ),
    route(availabilityEndpoints.removeAbsence, removeAbsence),
    route(availabilityEndpoints.setWorkingHours, setWorkingHours),
  ],
  tasks: [tellTechnician, chaseUnseen],
  listeners: [tellTechnicianOfChanges, tellOfficeOfPostponement],
};
