import type { Intervention, Status } from '@aplomb/domain/interventions/intervention';
import { minutesOnSite, periodsWorked } from '@aplomb/domain/interventions/timeOnSite';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { breaksTaken } from '../presence/queries';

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
  const visit = { start: job.arrivedAt ?? until, end: until };
  const taken = await breaksTaken(tenant, job.technicianId, visit);
  return minutesOnSite(periodsWorked(changes, until), taken);
}
