import { z } from 'zod';
import { out } from '../api/fields';

export const channel = z.enum(['push', 'sms', 'email']);
export type Channel = z.infer<typeof channel>;
export const deliveryStatus = z.enum(['queued', 'sent', 'failed']);

export const notification = z.object({
  id: out.id,
  companyId: out.id,
  channel,
  /** An email address, a phone number or, for a push, a user's id. */
  recipient: z.string(),
  template: z.string(),
  /** The subject of an email, the title of a push, or a whole text. */
  summary: z.string(),
  status: deliveryStatus,
  attempts: z.number(),
  error: z.string().nullable(),
  interventionId: out.id.nullable(),
  customerId: out.id.nullable(),
  createdAt: out.instant,
  sentAt: out.instant.nullable(),
});
export type Notification = z.infer<typeof notification>;
