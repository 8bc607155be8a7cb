import { teamEndpoints } from '@aplomb/domain/team/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { invite } from './invite';
import { updateMember } from './members';
import { listUsers, readUser } from './queries';

export const team: Feature = {
  routes: [
    route(teamEndpoints.list, listUsers),
    route(teamEndpoints.read, (acting, { id }) => readUser(acting, id)),
    route(teamEndpoints.invite, invite),
    route(teamEndpoints.update, updateMember),
  ],
};
