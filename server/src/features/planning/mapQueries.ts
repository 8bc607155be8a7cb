import { can } from '@aplomb/domain/access/roles';
import type { PinnedJob } from '@aplomb/domain/planning/endpoints';
import type { LocationFix } from '@aplomb/domain/presence/locationFix';
import { addMinutes, daySpan } from '@aplomb/domain/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { Acting, Tenant } from '../../db/tenant';
import { jobNames } from '../interventions/queries';
import { plannedWithin } from './queries';

const SHOWN_FOR_MIN = 12 * 60;

const ofSite = (column: string): RawBuilder<number | null> =>
  sql`(select ${sql.ref(column)} from sites where id = site_id)`;

export function pinsOn({ db, user, company }: Acting, day: string): Promise<PinnedJob[]> {
  const jobs = db
    .selectFrom('interventions')
    .select(['id', 'number', 'title', 'type', 'status', 'priority', 'plannedStart', 'durationMin'])
    .select(['technicianId', 'requiredSkills', ...jobNames])
    .select([ofSite('lat').as('lat'), ofSite('lng').as('lng')])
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
