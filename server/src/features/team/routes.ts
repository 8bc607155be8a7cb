import { isUnderWay } from '@aplomb/domain/interventions/status';
import { teamEndpoints } from '@aplomb/domain/team/endpoints';
import { route } from '../../http/route';
import { resetAuthenticator } from '../accounts/authenticator';
import type { Feature } from '../feature';
import { invite, sendInvitation, withdrawInvitation } from './invite';
import { bookedJobsOf, updateMember } from './members';
import { listUsers, readUser } from './queries';

export const team: Feature = {
  routes: [
    route(teamEndpoints.list, listUsers),
    route(teamEndpoints.read, (acting, { id }) => readUser(acting, id)),
    route(teamEndpoints.invite, invite),
    route(teamEndpoints.inviteAgain, sendInvitation),
    route(teamEndpoints.withdraw, withdrawInvitation),
    route(teamEndpoints.update, updateMember),
    route(teamEndpoints.resetAuthenticator, (acting, { id }) => resetAuthenticator(acting, id)),
    route(teamEndpoints.workload, async (acting, { id }) => {
      const jobs = await bookedJobsOf(acting, (await readUser(acting, id)).id);
      const underWay = jobs.filter(({ status }) => isUnderWay(status)).map(({ title }) => title);
      return { underWay, coming: jobs.length - underWay.length };
    }),
  ],
};
