import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { byId, out, requiredText } from '../api/fields';
import { pageOf } from '../api/paging';
import { user, userFields } from '../team/user';
import { language } from '../text/localized';
import { givenPassword, newPassword } from './endpoints';

const device = z.object({
  id: out.id,
  /** Null for the phone app, or another program. */
  browser: z.string().nullable(),
  createdAt: out.instant,
  current: z.boolean(),
});
export type Device = z.infer<typeof device>;

export const proof = z.object({ currentPassword: givenPassword });
const recovery = z.object({ recoveryCodes: z.array(z.string()) });
const permission = 'signedIn';

export const profileEndpoints = {
  update: endpoint('patch', '/me', {
    summary: 'Change one’s own name, phone or language',
    permission,
    input: z
      .object({
        name: requiredText(120),
        phone: userFields.shape.phone,
        language: language.nullable(),
      })
      .partial(),
    output: user,
  }),
  changePassword: endpoint('put', '/me/password', {
    summary: 'Change one’s password, and sign out everywhere else',
    permission,
    input: proof.extend({ password: newPassword }),
    output: nothing,
  }),
  startTwoFactor: endpoint('post', '/me/two-factor', {
    summary: 'Get a key for an authenticator',
    permission,
    input: proof,
    output: z.object({ otpauthUri: z.string() }),
  }),
  confirmTwoFactor: endpoint('post', '/me/two-factor/confirm', {
    summary: 'Switch two-factor sign-in on with a first code',
    permission,
    input: z.object({ code: requiredText(40) }),
    output: recovery,
  }),
  stopTwoFactor: endpoint('post', '/me/two-factor/off', {
    summary: 'Switch two-factor sign-in off, as a technician',
    permission,
    input: proof,
    output: nothing,
  }),
  renewRecoveryCodes: endpoint('post', '/me/recovery-codes', {
    summary: 'Replace one’s recovery codes',
    permission,
    input: proof,
    output: recovery,
  }),
  devices: endpoint('get', '/me/sessions', {
    summary: 'List where one is signed in',
    permission,
    input: nothing,
    output: pageOf(device),
  }),
  signOutDevice: endpoint('delete', '/me/sessions/:id', {
    summary: 'Sign out of one device',
    permission,
    input: byId,
    output: nothing,
  }),
};
