import { z } from 'zod';
import { id, instant, out, text } from '../api/fields';
import { severity } from '../checklists/checklist';
import { localized } from '../trades/wording';

/** A not-ok item, which stays on its site until someone closes it. */
export const defect = z.object({
  id: out.id,
  siteId: out.id,
  /** The job that found it. */
  interventionId: out.id,
  trade: z.string(),
  /** The checklist item that failed. */
  labels: localized,
  comment: z.string(),
  severity: severity.nullable(),
  openedAt: out.instant,
  closedAt: out.instant.nullable(),
  closingNote: z.string(),
});
export type Defect = z.infer<typeof defect>;

export const defectClosing = z.object({ id, note: text(500).optional(), at: instant.optional() });
export type DefectClosing = z.infer<typeof defectClosing>;

/** What other visits left open. A job's own defects are on its checklist. */
export function earlierDefects(job: { id: string; defects: Defect[] }): Defect[] {
  return job.defects.filter(({ interventionId }) => interventionId !== job.id);
}
