import { z } from 'zod';
import { jobChecklist } from '../checklists/checklist';
import { customer } from '../customers/customer';
import { site } from '../customers/site';
import { defect } from '../equipment/defect';
import { jobEquipment } from '../equipment/equipment';
import { labour, material } from '../materials/material';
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
  checklists: z.array(jobChecklist),
  materials: z.array(material),
  /** The technician's correction, if any. `labourMinutes` gives the figure that counts. */
  labour: labour.nullable(),
  /** The site's equipment. `linked` marks what this job is about. */
  equipment: z.array(jobEquipment),
  /** The site's open defects, whichever job found them. */
  defects: z.array(defect),
  /** The defects closed during this job. */
  closedDefects: z.array(defect),
});
export type JobRecord = z.infer<typeof jobRecord>;
