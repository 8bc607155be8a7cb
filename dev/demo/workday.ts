import { pointAt } from '@aplomb/domain/addresses/place';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { bookedStatuses } from '@aplomb/domain/interventions/status';
import { nextQuarterHour } from '@aplomb/domain/planning/freeSlots';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { anyOf } from '@aplomb/server/db/expressions';
import { type Acting, asUser, inCompany, type Tenant } from '@aplomb/server/db/tenant';
import { readSite } from '@aplomb/server/features/customers/queries';
import { moveJob } from '@aplomb/server/features/interventions/move';
import { selectJobs } from '@aplomb/server/features/interventions/queries';
import { readSituation } from '@aplomb/server/features/planning/queries';
import type { Services } from '@aplomb/server/services/services';
import { between } from './chance';
import { doTheWork } from './fieldWork';
import { asPlanner, bookQuietly, jobMaker } from './plan';
import { isDemoRequest } from './requests';

const TRAVEL_MIN = 30;

/** Whoever has nothing ahead goes on call, so that the demo is alive at any hour. */
async function callOut(tenant: Tenant): Promise<void> {
  const { crew, jobs } = await readSituation(tenant, {
    start: tenant.now,
    end: addMinutes(tenant.now, 180),
  });
  const idle = crew.filter(({ id }) => !jobs.some((job) => job.technicianId === id));
  const makeJob = await jobMaker(tenant);
  const allIdle = idle.length === crew.length;
  for (const [turn, person] of idle.reverse().entries()) {
    const plannedStart = nextQuarterHour(addMinutes(tenant.now, allIdle ? turn * 22 - 45 : 45));
    await bookQuietly(tenant, {
      ...makeJob(person),
      technicianId: person.id,
      plannedStart,
      durationMin: 75,
    });
  }
}

async function reportPosition(
  technician: Acting,
  job: Intervention,
  arrived: boolean,
): Promise<void> {
  const site = await readSite(technician, job.siteId);
  const point = pointAt(site.lat, site.lng);
  if (!point) return;
  const away = arrived ? 0.0002 : between(0.006, 0.012);
  await technician.db
    .insertInto('locationFixes')
    .values({
      interventionId: job.id,
      lat: point.lat - away,
      lng: point.lng + away,
      accuracyM: 12,
      at: technician.now,
    })
    .execute();
}

/** Plays the technician's part up to now, each step at the time when it would have happened. */
async function advance(services: Services, job: Intervention): Promise<void> {
  const { id, companyId, technicianId, plannedStart, durationMin } = job;
  if (!technicianId || !plannedStart) return;
  const now = services.clock.now();
  const after = (minutes: number): string => addMinutes(plannedStart, minutes);
  const step = async (
    at: string,
    act: (technician: Acting) => Promise<unknown>,
  ): Promise<unknown> =>
    at <= now &&
    asUser({ ...services, clock: { now: () => at } }, { companyId, userId: technicianId }, act);

  const startedByHand = job.enRouteAt !== null && job.enRouteAt !== after(-TRAVEL_MIN);
  if (startedByHand) return;

  if (job.status === 'scheduled')
    await step(after(-TRAVEL_MIN), (technician) => moveJob(technician, { id, status: 'en_route' }));
  await step(plannedStart, (technician) => moveJob(technician, { id, status: 'in_progress' }));
  const finished = await step(after(durationMin - 4), async (technician) => {
    await doTheWork(technician, id);
    return moveJob(technician, { id, status: 'completed' });
  });
  if (!finished)
    await step(now, (technician) => reportPosition(technician, job, plannedStart <= now));
}

/** Moves the demo's own jobs along with the clock. Jobs that a person booked are left to them. */
export async function playWorkday(services: Services, companyId: string): Promise<void> {
  const catchUp = async (): Promise<void> => {
    const due = await inCompany(services, { companyId }, ({ db, now }) =>
      selectJobs(db)
        .where('status', '=', anyOf(bookedStatuses))
        .where('plannedStart', '<=', addMinutes(now, TRAVEL_MIN))
        .orderBy('plannedStart')
        .execute(),
    );
    for (const job of due.filter(({ description }) => isDemoRequest(description)))
      await advance(services, job);
  };
  await catchUp();
  await asPlanner(services, companyId, callOut);
  await catchUp();
}
