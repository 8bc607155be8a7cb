import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { bookedStatuses } from '@aplomb/domain/interventions/status';
import type { Tenant } from '../../db/tenant';
import type { NewEvent } from '../interventions/events';
import type { Announcement, Audience } from './tables';

const noVisit: Announcement = { toldId: null, siteId: null, plannedStart: null, priority: null };

export function changesThePlan(event: NewEvent): boolean {
  if (event.type === 'status')
    return ['scheduled', 'postponed', 'cancelled'].includes(event.facts.to);
  return (
    event.type === 'changed' ||
    event.type === 'conflict_reviewed' ||
    (event.type === 'created' && event.facts.booking.technicianId !== null)
  );
}

/** Notes that the audience is being told of the job as it stands, and returns what it knew before. */
export async function announce(
  { db }: Tenant,
  job: Intervention,
  audience: Audience,
): Promise<Record<'before' | 'after', Announcement>> {
  const key = { interventionId: job.id, audience };
  // The empty update takes the row's lock, so that two runs cannot both send.
  const before = await db
    .insertInto('announcedBookings')
    .values(key)
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'interventionId', 'audience']).doUpdateSet({ audience }),
    )
    .returning(['toldId', 'siteId', 'plannedStart', 'priority'])
    .executeTakeFirstOrThrow();

  const { siteId, plannedStart, priority } = job;
  const toldId = audience === 'technician' ? job.technicianId : job.customerId;
  const stands = bookedStatuses.includes(job.status) || job.status === 'completed';
  const after = stands ? { toldId, siteId, plannedStart, priority } : noVisit;
  await db
    .updateTable('announcedBookings')
    .set(after)
    .where((eb) => eb.and(key))
    .execute();
  return { before, after };
}
