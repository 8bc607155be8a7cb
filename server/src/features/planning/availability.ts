import type { Page, Paging } from '@aplomb/domain/api/paging';
import { found } from '@aplomb/domain/api/problem';
import { awaitsArrival } from '@aplomb/domain/interventions/status';
import type { AbsenceWithJobs } from '@aplomb/domain/planning/endpoints';
import {
  type Absence,
  type NewAbsence,
  type PlannedJob,
  spanOf,
} from '@aplomb/domain/planning/plan';
import type { User } from '@aplomb/domain/team/user';
import { overlaps } from '@aplomb/domain/time/calendar';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { signal } from '../live/signal';
import { jobsDuring } from './queries';

function among(jobs: PlannedJob[], absence: Absence): AbsenceWithJobs {
  const jobsToMove = jobs.filter(
    (job) =>
      job.technicianId === absence.userId &&
      awaitsArrival(job.status) &&
      overlaps(spanOf(job), absence),
  );
  return { ...absence, jobsToMove };
}

export async function withJobs(tenant: Tenant, absence: Absence): Promise<AbsenceWithJobs> {
  return among(await jobsDuring(tenant, [absence]), absence);
}

export async function listAbsences(
  tenant: Tenant,
  { limit, cursor, ...filters }: Paging & { userId?: string },
): Promise<Page<AbsenceWithJobs>> {
  const coming = tenant.db
    .selectFrom('absences')
    .selectAll()
    .where('end', '>', tenant.now)
    .where((eb) => eb.and(filters));
  const page = await readPage(coming, { limit, cursor }, ['start', 'id']);
  const jobs = await jobsDuring(tenant, page.items);
  return { ...page, items: page.items.map((absence) => among(jobs, absence)) };
}

export async function addAbsence(tenant: Tenant, input: NewAbsence): Promise<AbsenceWithJobs> {
  await signal(tenant, 'availability', { office: true });
  return withJobs(
    tenant,
    await tenant.db.insertInto('absences').values(input).returningAll().executeTakeFirstOrThrow(),
  );
}

export async function removeAbsence(tenant: Tenant, { id }: { id: string }): Promise<Absence> {
  await signal(tenant, 'availability', { office: true });
  return found(
    await tenant.db.deleteFrom('absences').where('id', '=', id).returningAll().executeTakeFirst(),
  );
}

export async function setWorkingHours(
  tenant: Tenant,
  { id, workingHours }: Pick<User, 'id' | 'workingHours'>,
): Promise<Pick<User, 'workingHours'>> {
  await signal(tenant, 'availability', { office: true });
  return found(
    await tenant.db
      .updateTable('users')
      .set({ workingHours: JSON.stringify(workingHours) })
      .where('id', '=', id)
      .returning('workingHours')
      .executeTakeFirst(),
  );
}
