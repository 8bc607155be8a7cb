import type { ChecklistOutcome } from '../checklists/checklist';
import type { Localized } from '../text/localized';

declare module '../interventions/events' {
  interface EventFacts {
    /** Written when the outcome or a comment changes, not for every answer. */
    checklist_saved: { referenceCode: string; names: Localized; outcome: ChecklistOutcome | null };
    /** The note holds the technician's comment. */
    danger_found: { labels: Localized };
    /** The note holds the line's description. */
    material_changed: { change: 'added' | 'edited' | 'removed' };
    labour_corrected: { minutes: number | null };
    /** The note holds the make, model and serial number. */
    equipment_changed: { change: 'saved' | 'linked' | 'unlinked' };
    defect_closed: { labels: Localized };
    follow_up_drafted: { interventionId: string; number: string };
  }
}
