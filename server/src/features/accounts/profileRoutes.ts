import { accessProblems } from '@aplomb/domain/access/problems';
import { profileEndpoints } from '@aplomb/domain/access/profile';
import { type Route, route, slowRoute } from '../../http/route';
import { updateMember } from '../team/members';
import { readUser } from '../team/queries';
import {
  acceptCode,
  newAuthenticator,
  newRecoveryCodes,
  resetAuthenticator,
} from './authenticator';
import { setPassword, withPassword } from './passwords';
import { endOwnSession, listDevices } from './sessions';

export const profileRoutes: Route[] = [
  route(profileEndpoints.update, (acting, changes) =>
    updateMember(acting, { ...changes, id: acting.user.id }),
  ),
  slowRoute(profileEndpoints.changePassword, async (visit, { currentPassword, password }) => {
    await withPassword(visit, currentPassword, (acting) =>
      setPassword(acting, password, visit.sessionId),
    );
    return {};
  }),
  slowRoute(profileEndpoints.startTwoFactor, (visit, { currentPassword }) =>
    withPassword(visit, currentPassword, async (acting) => ({
      otpauthUri: await newAuthenticator(acting, await readUser(acting, acting.user.id)),
    })),
  ),
  slowRoute(profileEndpoints.confirmTwoFactor, ({ transact }, { code }) =>
    transact(async (acting) => {
      if ((await readUser(acting, acting.user.id)).twoFactor) throw accessProblems.twoFactorOn();
      if (!(await acceptCode(acting, code))) throw accessProblems.wrongSetUpCode();
      return { recoveryCodes: await newRecoveryCodes(acting) };
    }),
  ),
  slowRoute(profileEndpoints.stopTwoFactor, (visit, { currentPassword }) =>
    withPassword(visit, currentPassword, async (acting) => {
      if (acting.user.role !== 'technician') throw accessProblems.twoFactorRequired();
      await resetAuthenticator(acting, acting.user.id, visit.sessionId);
      return {};
    }),
  ),
  slowRoute(profileEndpoints.renewRecoveryCodes, (visit, { currentPassword }) =>
    withPassword(visit, currentPassword, async (acting) => ({
      recoveryCodes: await newRecoveryCodes(acting),
    })),
  ),
  slowRoute(profileEndpoints.devices, listDevices),
  route(profileEndpoints.signOutDevice, endOwnSession),
];
