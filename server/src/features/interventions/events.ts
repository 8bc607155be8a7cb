import type { Booking, JobEvent } from '@aplomb/domain/interventions/events';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { earlier } from '@aplomb/domain/time/calendar';
import type { Diff } from '../../db/tables';
import type { Tenant } from '../../db/tenant';
import { signal } from '../live/signal';

export type NewEvent = JobEvent & {
  /** When it happened on the device, if not now. */
  at?: string;
  /** Where it happened, if the job has left that site. */
  siteId?: string;
  note?: string | null;
  changes?: Diff;
};

/** Receives the job as the event left it. */
export type EventListener = (
  tenant: Tenant,
  job: Intervention,
  event: NewEvent & { at: string },
) => Promise<unknown>;

/** A device's clock may run fast: a time in the future is cut back to now. */
export function deviceTime({ now }: Tenant, at: string | undefined): string {
  return earlier(at ?? now, now);
}

export function bookingOf({ technicianId, plannedStart, durationMin }: Booking): Booking {
  return { technicianId, plannedStart, durationMin };
}

/** Writes the timeline. Live screens, notifications and reports all follow from here. */
export async function recordEvent(
  tenant: Tenant,
  job: Intervention,
  event: NewEvent,
): Promise<void> {
  const { db, services } = tenant;
  const { type, facts, note, changes } = event;
  const at = deviceTime(tenant, event.at);
  const { id } = await db
    .insertInto('interventionEvents')
    .values({ interventionId: job.id, type, facts: JSON.stringify(facts), at })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (note || changes) {
    await db
      .insertInto('interventionEventValues')
      .values({
        interventionId: job.id,
        eventId: id,
        siteId: event.siteId ?? job.siteId,
        note,
        changes: changes && JSON.stringify(changes),
      })
      .execute();
  }

  const formerTechnician = event.type === 'changed' ? event.facts.before.technicianId : null;
  await signal(tenant, 'interventions', {
    office: true,
    userIds: [job.technicianId, formerTechnician],
  });
  for (const listener of services.listeners) await listener(tenant, job, { ...event, at });
}
