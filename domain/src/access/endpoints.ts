import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { email, requiredText } from '../api/fields';
import { company, newCompany } from '../company/company';
import { user } from '../team/user';

export const newPassword = z.string().min(10).max(200);

/** Either a challenge to answer with a code, or the signed-in user. */
export const signInStep = z.object({
  challenge: z.string().optional(),
  otpauthUri: z.string().optional(),
  token: z.string().optional(),
  user: user.optional(),
});
export type SignInStep = z.infer<typeof signInStep>;

export const session = z.object({
  user,
  company,
  server: z.object({
    sendsEmail: z.boolean(),
    sendsTexts: z.boolean(),
    googleMapsApiKey: z.string().nullable(),
    googleMapId: z.string(),
  }),
});
export type Session = z.infer<typeof session>;

export const accessEndpoints = {
  signUp: endpoint('post', '/auth/signup', {
    summary: 'Set up a company and its first admin',
    permission: 'public',
    input: z.object({ name: requiredText(120), email, password: newPassword, company: newCompany }),
    output: signInStep,
  }),
  signIn: endpoint('post', '/auth/login', {
    summary: 'Check a password',
    permission: 'public',
    input: z.object({ email, password: z.string().min(1).max(200) }),
    output: signInStep,
  }),
  answerChallenge: endpoint('post', '/auth/totp', {
    summary: 'Answer a challenge with an authenticator code',
    permission: 'public',
    input: z.object({ challenge: requiredText(200), code: requiredText(40) }),
    output: signInStep,
  }),
  acceptInvite: endpoint('post', '/auth/accept-invite', {
    summary: 'Join a company by invitation',
    permission: 'public',
    input: z.object({ token: requiredText(200), name: requiredText(120), password: newPassword }),
    output: signInStep,
  }),
  signOut: endpoint('post', '/auth/logout', {
    summary: 'End this session',
    permission: 'signedIn',
    input: nothing,
    output: nothing,
  }),
  session: endpoint('get', '/session', {
    summary: 'Read the signed-in user and their company',
    permission: 'signedIn',
    input: nothing,
    output: session,
  }),
};
