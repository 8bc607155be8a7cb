import type { NewIntervention } from '@aplomb/domain/interventions/intervention';
import { addDays, addMinutes, dayOf, daySpan } from '@aplomb/domain/time/calendar';
import type { Acting } from '@aplomb/server/db/tenant';
import { createJob } from '@aplomb/server/features/interventions/create';
import { moveJob } from '@aplomb/server/features/interventions/move';
import { addAbsence } from '@aplomb/server/features/planning/availability';
import { roux } from './firms';

/** What the planner finds on arriving: an emergency, a few jobs to place, and an absence to cover. */
export async function seedWaiting(admin: Acting): Promise<void> {
  const { db, company, now } = admin;
  if (company.id !== roux.id) return;
  const today = dayOf(now, company.timeZone);

  const log = async (customer: string, job: Omit<NewIntervention, 'siteId'>): Promise<string> => {
    const site = await db
      .selectFrom('sites')
      .innerJoin('customers', 'customers.id', 'sites.customerId')
      .select('sites.id')
      .where('name', '=', customer)
      .executeTakeFirstOrThrow();
    return (await createJob(admin, { ...job, siteId: site.id })).id;
  };
  await log('Fournil des Lilas', {
    type: 'plumbing',
    title: 'Burst pipe',
    priority: 'emergency',
    durationMin: 90,
    description: 'Water on the bakehouse floor since opening. The main stopcock is closed.',
  });
  await log('Syndic Nation', {
    type: 'locksmith',
    title: 'Cellar door',
    description: 'The key turns but the bolt stays put.',
  });
  await log('Clinique Bel-Air', {
    type: 'air_conditioning',
    title: 'Yearly leak check',
    durationMin: 45,
    dueBy: addDays(today, 15),
  });

  const malik = await db
    .selectFrom('users')
    .select('id')
    .where('name', '=', 'Malik Sorel')
    .executeTakeFirstOrThrow();
  const id = await log('Cabinet Aubry', {
    type: 'heating',
    title: 'Radiator swap',
    durationMin: 120,
    technicianId: malik.id,
    plannedStart: addMinutes(now, 24 * 60),
  });
  await moveJob(admin, { id, status: 'postponed', postponeReason: 'Part on order' });
  await addAbsence(admin, {
    userId: malik.id,
    kind: 'training',
    ...daySpan(addDays(today, 4), company.timeZone),
  });
}
