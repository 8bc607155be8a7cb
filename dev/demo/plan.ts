import { found } from '@aplomb/domain/api/problem';
import type { NewIntervention } from '@aplomb/domain/interventions/intervention';
import { nextQuarterHour } from '@aplomb/domain/planning/freeSlots';
import type { CrewMember } from '@aplomb/domain/planning/plan';
import { addDays, addMinutes, atTime, dayOf, daySpan } from '@aplomb/domain/time/calendar';
import { inCompany, type Tenant } from '@aplomb/server/db/tenant';
import { createJob } from '@aplomb/server/features/interventions/create';
import { announce } from '@aplomb/server/features/planning/announcements';
import { readSituation } from '@aplomb/server/features/planning/queries';
import { isOffered, readCatalogue } from '@aplomb/server/features/trades/catalogue';
import type { Services } from '@aplomb/server/services/services';
import { sql } from 'kysely';
import { between, pick } from './chance';
import { requestFor } from './requests';

const DAYS_AHEAD = 7;
const neverBookedAhead = [
  'gas_making_safe',
  'making_safe',
  'boarding_up',
  'break_in',
  'door_opening',
];

/** A job that this person could do, at one of the firm's sites. */
export type JobMaker = (
  person: Pick<CrewMember, 'skills'>,
) => NewIntervention & { durationMin: number };

export async function jobMaker(tenant: Tenant): Promise<JobMaker> {
  const catalogue = await readCatalogue(tenant);
  const sites = await tenant.db
    .selectFrom('sites')
    .select('id')
    .where('lat', 'is not', null)
    .limit(60)
    .execute();
  const offered = [...catalogue.jobTypes.values()].filter(
    (jobType) =>
      isOffered(catalogue, jobType) &&
      jobType.durationMin <= 180 &&
      !neverBookedAhead.includes(jobType.code),
  );
  let turn = Math.floor(between(0, sites.length));
  return ({ skills }) => {
    const able = offered.filter((jobType) =>
      jobType.skills.every((skill) => skills.includes(skill)),
    );
    const { trade, code, durationMin } = pick(able.length > 0 ? able : offered);
    return {
      siteId: found(sites[turn++ % sites.length]).id,
      type: trade,
      jobTypes: [code],
      durationMin,
      description: requestFor(tenant.company.language),
    };
  };
}

/** Acts as the firm's planner, or as its admin if it has none. */
export async function asPlanner(
  services: Services,
  companyId: string,
  work: (tenant: Tenant) => Promise<void>,
): Promise<void> {
  const { id: userId } = await inCompany(services, { companyId }, ({ db }) =>
    db
      .selectFrom('users')
      .select('id')
      .where('role', '<>', 'technician')
      .orderBy('role', 'desc')
      .executeTakeFirstOrThrow(),
  );
  await inCompany(services, { companyId, userId }, work);
}

async function setClock({ db }: Tenant, at: string): Promise<void> {
  await sql`select set_config('app.now', ${at}, true)`.execute(db);
}

/** Books a job as if it had been agreed two days before, so that nobody is told of it now. */
export async function bookQuietly(tenant: Tenant, job: NewIntervention): Promise<void> {
  const createdAt = addMinutes(
    found(job.plannedStart) < tenant.now ? found(job.plannedStart) : tenant.now,
    -2 * 24 * 60,
  );
  await setClock(tenant, createdAt);
  const booked = await createJob({ ...tenant, now: createdAt }, job);
  await setClock(tenant, tenant.now);
  await announce(tenant, booked, 'technician');
  await announce(tenant, booked, 'customer');
  await tenant.db
    .updateTable('interventions')
    .set({ seenAt: addMinutes(createdAt, 9) })
    .where('id', '=', booked.id)
    .execute();
}

/** Books each coming day that is still bare. The further off, the more room is left. */
export async function fillPlan(tenant: Tenant): Promise<void> {
  const zone = tenant.company.timeZone;
  const makeJob = await jobMaker(tenant);
  for (let ahead = 0; ahead <= DAYS_AHEAD; ahead++) {
    const day = addDays(dayOf(tenant.now, zone), ahead);
    const { crew, jobs } = await readSituation(tenant, daySpan(day, zone));
    if (jobs.filter(({ plannedStart }) => dayOf(plannedStart, zone) === day).length >= crew.length)
      continue;

    for (const person of crew) {
      let plannedStart = atTime(day, pick(['08:00', '08:00', '08:30', '09:00']), zone);
      for (
        let job = makeJob(person);
        addMinutes(plannedStart, job.durationMin) <= atTime(day, '18:00', zone);
        job = makeJob(person)
      ) {
        await bookQuietly(tenant, { ...job, technicianId: person.id, plannedStart });
        plannedStart = nextQuarterHour(
          addMinutes(plannedStart, job.durationMin + pick([30, 45, 75]) + 20 * ahead),
        );
      }
    }
  }
}
