import { checksLeft } from '../checklists/outcome';
import { both, type Localized } from '../text/localized';
import type { JobRecord } from './record';

export interface MissingItem {
  /** The tab of the job's screen that supplies it. */
  part: 'photos' | 'report' | 'checklist' | 'signature';
  name: Localized;
}

export function missingForCompletion(
  job: JobRecord,
  company: { requireSignature: boolean },
): MissingItem[] {
  const missing: MissingItem[] = [];
  if (!job.photos.some((photo) => photo.kind === 'after')) {
    missing.push({ part: 'photos', name: both('an after photo', 'une photo après') });
  }
  if (job.reportEntries.length === 0) {
    missing.push({ part: 'report', name: both('the report', 'le compte rendu') });
  }
  const checks = checksLeft(job.checklists);
  if (checks > 0) {
    const plural = checks > 1 ? 's' : '';
    missing.push({
      part: 'checklist',
      name: both(`${checks} checklist item${plural}`, `${checks} point${plural} de contrôle`),
    });
  }
  if (company.requireSignature && !job.signature) {
    missing.push({ part: 'signature', name: both('the signature', 'la signature') });
  }
  return missing;
}
