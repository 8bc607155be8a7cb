import { accessEndpoints } from '@aplomb/domain/access/endpoints';
import { publicRoute, route, slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { acceptInvite, readInvitation, signUp, signUpState } from './joining';
import { limitTries } from './limits';
import { forgotPassword, resetPassword } from './passwords';
import { profileRoutes } from './profileRoutes';
import { answerChallenge } from './secondFactor';
import { readSession, signOut } from './sessions';
import { signIn } from './signIn';
import { sweepExpired } from './sweep';

export const accounts: Feature = {
  routes: [
    publicRoute(accessEndpoints.signUpState, signUpState),
    publicRoute(accessEndpoints.signUp, signUp),
    publicRoute(accessEndpoints.signIn, (exchange, input) =>
      limitTries(exchange, `password ${input.email}`, () => signIn(exchange, input)),
    ),
    publicRoute(accessEndpoints.answerChallenge, answerChallenge),
    publicRoute(accessEndpoints.readInvitation, readInvitation),
    publicRoute(accessEndpoints.acceptInvite, acceptInvite),
    publicRoute(accessEndpoints.forgotPassword, forgotPassword),
    publicRoute(accessEndpoints.resetPassword, resetPassword),
    slowRoute(accessEndpoints.signOut, signOut),
    route(accessEndpoints.session, readSession),
    ...profileRoutes,
  ],
  tasks: [sweepExpired],
};
