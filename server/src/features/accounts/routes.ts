import { accessEndpoints } from '@aplomb/domain/access/endpoints';
import { publicRoute, route, slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { acceptInvite, signUp } from './joining';
import { answerChallenge } from './secondFactor';
import { readSession, signOut } from './sessions';
import { signIn } from './signIn';

export const accounts: Feature = {
  routes: [
    publicRoute(accessEndpoints.signUp, signUp),
    publicRoute(accessEndpoints.signIn, signIn),
    publicRoute(accessEndpoints.answerChallenge, answerChallenge),
    publicRoute(accessEndpoints.acceptInvite, acceptInvite),
    slowRoute(accessEndpoints.signOut, signOut),
    route(accessEndpoints.session, readSession),
  ],
};
