import { z } from 'zod';
import { out } from '../api/fields';
import { notification } from '../notifications/notification';

export const MAX_ATTACHMENT_BYTES = 10_000_000;
export const DOWNLOAD_DAYS = 30;

const delivery = notification.pick({
  id: true,
  recipient: true,
  status: true,
  error: true,
  createdAt: true,
  sentAt: true,
});
export type Delivery = z.infer<typeof delivery>;

export const report = z.object({
  id: out.id,
  interventionId: out.id,
  version: z.number(),
  status: z.enum(['building', 'built', 'failed']),
  /** Why it could not be built. */
  error: z.string().nullable(),
  pdfKey: z.string().nullable(),
  /** Printed on each page. It leads to `/verify/:code`. */
  code: z.string(),
  createdAt: out.instant,
  /** Where "send again" goes. Null when the customer has no email. */
  customerEmail: z.string().nullable(),
  deliveries: z.array(delivery),
});
export type Report = z.infer<typeof report>;

export function reportFileName(jobNumber: string, version = 1): string {
  return version > 1 ? `${jobNumber}-v${version}.pdf` : `${jobNumber}.pdf`;
}

declare module '../interventions/events' {
  interface EventFacts {
    report_built: { version: number };
    report_failed: { version: number };
  }
}
