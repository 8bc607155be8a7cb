import type { Intervention, Status } from '@aplomb/domain/interventions/intervention';
import { minutesOnSite, periodsWorked } from '@aplomb/domain/interventions/timeOnSite';
import { spanTaken } from '@aplomb/domain/presence/breaks';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { breaksWithin } from '../presence/queries';

export async function timeOnSite(
  tenant: Tenant,
  job: Intervention,
  until: string,
): Promise<number> {
  const changes = await tenant.db
    .selectFrom('interventionEvents')
    .select(['at', sql<Status>`facts ->> 'to'`.as('to')])
    .where('interventionId', '=', job.id)
    .where('type', '=', 'status')
    .orderBy('seq')
    .execute();
  const breaks = await breaksWithin(tenant, { start: job.arrivedAt ?? until, end: until });
  const taken = breaks
    .filter(({ userId }) => userId === job.technicianId)
    .map((pause) => spanTaken(pause, until, tenant.company.timeZone));
  return minutesOnSite(periodsWorked(changes, until), taken);
}
