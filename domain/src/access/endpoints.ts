import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { email, requiredText } from '../api/fields';
import { company, newCompany } from '../company/company';
import { user } from '../team/user';

export const givenPassword = z.string().min(1).max(200);
export const newPassword = z.string().min(10).max(200);

/** Either a challenge to answer with a code, or the signed-in user. */
export const signInStep = z.object({
  challenge: z.string().optional(),
  otpauthUri: z.string().optional(),
  token: z.string().optional(),
  user: user.optional(),
  /** Given once, when an authenticator is first confirmed. */
  recoveryCodes: z.array(z.string()).optional(),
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
    input: z.object({ email, password: givenPassword }),
    output: signInStep,
  }),
  answerChallenge: endpoint('post', '/auth/totp', {
    summary: 'Answer a challenge with an authenticator or recovery code',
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
  readInvitation: endpoint('get', '/auth/invitations/:token', {
    summary: 'Say who an invitation is for',
    permission: 'public',
    input: z.object({ token: requiredText(200) }),
    output: z.object({ companyName: z.string(), name: z.string(), email: z.string() }),
  }),
  signUpState: endpoint('get', '/auth/signup', {
    summary: 'Say whether a company can be set up',
    permission: 'public',
    input: nothing,
    output: z.object({ open: z.boolean() }),
  }),
  forgotPassword: endpoint('post', '/auth/forgot-password', {
    summary: 'Email a reset link, if the address has an account',
    permission: 'public',
    input: z.object({ email }),
    output: nothing,
  }),
  resetPassword: endpoint('post', '/auth/reset-password', {
    summary: 'Choose a new password from a reset link; answers like login',
    permission: 'public',
    input: z.object({ token: requiredText(200), password: newPassword }),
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
