import type { JobRecord } from '../interventions/record';
import type { Authorship } from '../trades/author';
import type { DefectClosing } from './defect';
import { type EquipmentDetails, type JobEquipment, unknownDetails } from './equipment';

type Job = Pick<JobRecord, 'siteId' | 'equipment'>;

/** What is added or corrected during a job is linked to it. */
export function withEquipment(
  { siteId, equipment }: Job,
  details: EquipmentDetails,
): JobEquipment[] {
  const known = equipment.find(({ id }) => id === details.id);
  const saved = { ...unknownDetails, siteId, ...known, ...details, linked: true };
  return known
    ? equipment.map((piece) => (piece === known ? saved : piece))
    : [...equipment, saved];
}

export function withEquipmentLink(
  job: Job,
  { id, linked }: { id: string; linked: boolean },
): JobEquipment[] {
  return job.equipment.map((piece) => (piece.id === id ? { ...piece, linked } : piece));
}

type Defects = Pick<JobRecord, 'defects' | 'closedDefects'>;

export function withDefectClosed(
  job: Defects,
  { id, note = '' }: DefectClosing,
  { at }: Authorship,
): Defects {
  const closed = job.defects
    .filter((defect) => defect.id === id)
    .map((defect) => ({ ...defect, closedAt: at, closingNote: note }));
  return {
    defects: job.defects.filter((defect) => defect.id !== id),
    closedDefects: [...job.closedDefects, ...closed],
  };
}
