import type { Outcome, Status } from '../interventions/intervention';
import type { Decision, PlanField } from './conflict';

declare module '../interventions/events' {
  interface EventFacts {
    photo_removed: { kind: 'before' | 'after' };
    report_removed: object;
    /** The technician cannot go on. The note holds their reason. */
    halted: object;
    /** The arrival reached the server too late for its text. */
    arrival_text_skipped: { lateMin: number };
    /** Work arrived from a phone that had not heard of the office's changes to `fields`. */
    conflict: { fields: PlanField[] };
    /** A move that the office's plan overruled. The note holds the reason for a postponement. */
    move_overruled: { to: Status; outcome: Outcome | null };
    conflict_reviewed: { decision: Decision };
  }
}
