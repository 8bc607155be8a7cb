import { can } from '@aplomb/domain/access/roles';
import type { PinnedJob } from '@aplomb/domain/planning/endpoints';
import type { LocationFix } from '@aplomb/domain/presence/locationFix';
import { addMinutes, daySpan } from '@aplomb/domain/time/calendar';
import { sql } from 'kysely';
import type { Acting, Tenant } from '../../db/tenant';
import { customerName, technicianName } from '../interventions/queries';
import { plannedWithin } from './queries';

const SHOWN_FOR_MIN = 12 * 60;

// The limit keeps this one look-up a job, where a plain join might read every site.
const site = sql<Pick<PinnedJob, 'siteAddress' | 'lat' | 'lng'>>`(
  select address as site_address, lat, lng from sites where id = site_id limit 1
)`.as('site');

export function pinsOn({ db, user, company }: Acting, day: string): Promise<PinnedJob[]> {
  const jobs = db
    .selectFrom('interventions')
    .crossJoinLateral(site)
    .select(['id', 'number', 'title', 'type', 'status', 'priority', 'plannedStart', 'durationMin'])
    .select([
      'technicianId',
      'requiredSkills',
      'siteAddress',
      'lat',
      'lng',
      customerName,
      technicianName,
    ])
    .where(plannedWithin(daySpan(day, company.timeZone)));
  return (can(user, 'seeAllJobs') ? jobs : jobs.where('technicianId', '=', user.id))
    .orderBy('plannedStart')
    .execute();
}

export function lastFixes({ db, now }: Tenant): Promise<LocationFix[]> {
  return db
    .selectFrom('users')
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('locationFixes')
          .selectAll()
          .whereRef('userId', '=', 'users.id')
          .where('at', '>', addMinutes(now, -SHOWN_FOR_MIN))
          .orderBy('at', 'desc')
          .limit(sql.lit(1))
          .as('fix'),
      (join) => join.onTrue(),
    )
    .selectAll('fix')
    .where('users.active', '=', true)
    .execute();
}
