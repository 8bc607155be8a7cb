import { z } from 'zod';
import { customer } from '../customers/customer';
import { site } from '../customers/site';
import { photo, reportEntry, signature } from './captures';
import { intervention } from './intervention';

/** An intervention with everything that was captured for it. */
export const jobRecord = intervention.extend({
  customer: customer.pick({ id: true, name: true, phone: true, email: true, language: true }),
  site,
  photos: z.array(photo),
  reportEntries: z.array(reportEntry),
  /** The latest one. Earlier signatures are kept. */
  signature: signature.nullable(),
});
export type JobRecord = z.infer<typeof jobRecord>;
