import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';

/** `change` covers a visit that is moved, postponed or cancelled. */
const switches = z.object({
  confirmation: z.boolean(),
  reminder: z.boolean(),
  change: z.boolean(),
  arrival: z.boolean(),
});
export type MessageSwitches = z.infer<typeof switches>;
export const customerMessageKinds = switches.keyof().options;

export const customerMessageEndpoints = {
  read: endpoint('get', '/company/customer-messages', {
    summary: 'Read which messages go to customers',
    permission: 'seeMessages',
    input: nothing,
    output: switches,
  }),
  update: endpoint('patch', '/company/customer-messages', {
    summary: 'Switch customer messages on or off',
    permission: 'manageCompany',
    input: switches.partial(),
    output: switches,
  }),
};
