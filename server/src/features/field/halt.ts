import { both } from '@aplomb/domain/text/localized';
import { type AliasedRawBuilder, sql } from 'kysely';
import type { Acting } from '../../db/tenant';
import { holdJobForCapture } from '../captures/admission';
import { recordEvent } from '../interventions/events';
import { notifyStaff, OFFICE } from '../notifications/staff';

/** For a query on `interventions`: when its technician stopped, if nothing has moved it since. */
export const haltedAt: AliasedRawBuilder<string | null, 'haltedAt'> = sql<string | null>`(
  select case when type = 'halted' and user_id = interventions.technician_id then at end
  from intervention_events
  where interventions.status in ('en_route', 'in_progress')
    and intervention_id = interventions.id and type in ('halted', 'status')
  order by seq desc limit 1
)`.as('haltedAt');

/** The job stays in progress: whether to cancel it or follow it up is the office's call. */
export async function haltJob(
  acting: Acting,
  { interventionId, reason, at }: { interventionId: string; reason: string; at: string },
): Promise<void> {
  const { job } = await holdJobForCapture(acting, interventionId, at);
  const { name } = acting.user;
  await recordEvent(acting, job, { type: 'halted', facts: {}, note: reason, at });
  await notifyStaff(acting, OFFICE, {
    template: 'halted',
    title: both(
      `${name} cannot go on with ${job.number}`,
      `${name} ne peut pas poursuivre ${job.number}`,
    ),
    body: both(reason, reason),
    priority: 'high',
    link: `/history/${job.id}`,
    interventionId,
    namedUserId: acting.user.id,
  });
}
