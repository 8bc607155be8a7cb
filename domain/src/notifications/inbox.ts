import { z } from 'zod';
import { out } from '../api/fields';

export const inboxItem = z.object({
  id: out.id,
  title: z.string(),
  body: z.string(),
  priority: z.enum(['normal', 'high']),
  /** The screen that a tap opens. */
  link: z.string().nullable(),
  interventionId: out.id.nullable(),
  createdAt: out.instant,
  readAt: out.instant.nullable(),
});
export type InboxItem = z.infer<typeof inboxItem>;
