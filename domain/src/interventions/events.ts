import { z } from 'zod';
import { out } from '../api/fields';
import type { Channel } from '../notifications/notification';
import type { Outcome, Priority, Status } from './intervention';

export interface Booking {
  technicianId: string | null;
  plannedStart: string | null;
  durationMin: number;
}

/**
 * The facts that each kind of event keeps for good. They hold nothing personal: words that people
 * typed, names and addresses go in the event's `note`, which erasure removes.
 * Other subjects add their kinds by augmenting this interface in their own `events.ts`.
 */
export interface EventFacts {
  created: { priority: Priority; booking: Booking };
  /** The office changed the job. `fields` names everything that changed. */
  changed: { fields: string[]; before: Booking; after: Booking; formerSiteId?: string };
  status: { from: Status; to: Status; outcome?: Outcome | null; before: Booking; after: Booking };
  seen: object;
  photo_added: { kind: 'before' | 'after' };
  report_added: { durationSec: number | null };
  signed: object;
  message: { channel: Channel; template: string; status: 'sent' | 'failed' };
}

export type EventType = keyof EventFacts;
export type JobEvent = { [Type in EventType]: { type: Type; facts: EventFacts[Type] } }[EventType];

const entry = z.object({
  id: out.id,
  interventionId: out.id,
  type: z.string(),
  facts: z.record(z.string(), z.unknown()),
  note: z.string().nullable(),
  /** Old and new values of the fields that an edit changed. */
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })).nullable(),
  userId: out.id.nullable(),
  userName: z.string().nullable(),
  /** Whom the event's booking names, if it holds one. */
  technicianName: z.string().nullable(),
  /** When it happened, on the device. */
  at: out.instant,
  /** When the server heard of it. */
  receivedAt: out.instant,
});

export type TimelineEvent = Omit<z.infer<typeof entry>, 'type' | 'facts'> & JobEvent;
export const timelineEvent = entry as z.ZodType as z.ZodType<TimelineEvent>;
