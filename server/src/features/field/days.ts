import type { Conflict, PlanField } from '@aplomb/domain/field/conflict';
import { DAYS_AHEAD, type FieldDays, type FieldJob } from '@aplomb/domain/field/days';
import { addDays, atTime, dayOf, daySpan } from '@aplomb/domain/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { Acting } from '../../db/tenant';
import { readableBy } from '../interventions/access';
import { selectJobs } from '../interventions/queries';
import { recordsOf } from '../interventions/record';
import { breaksWithin } from '../presence/queries';
import { withBothVersions } from './conflicts';
import { haltedAt } from './halt';

const OVERDUE_DAYS = 7;
const toldOnceWithdrawn: PlanField[] = ['status', 'technicianName', 'plannedStart'];

function lastVisitTo(acting: Acting, site: RawBuilder<unknown>): RawBuilder<FieldJob['lastVisit']> {
  return sql`(
    select json_build_object('completedAt', completed_at, 'summary', coalesce((
      select left(text, 160) from report_entries
      where intervention_id = interventions.id and text is not null order by created_at limit 1
    ), title))
    from interventions
    where site_id = ${site} and status = 'completed' and ${readableBy(acting)}
    order by completed_at desc limit 1
  )`;
}

async function ownJobs(acting: Acting, today: string, lastDay: string): Promise<FieldJob[]> {
  const { db, user, company } = acting;
  const coming = daySpan(today, company.timeZone, lastDay);
  const earliest = atTime(addDays(today, -OVERDUE_DAYS), '00:00', company.timeZone);
  const own = selectJobs(db).select(haltedAt).where('technicianId', '=', user.id);
  const planned = own
    .where('plannedStart', '>=', earliest)
    .where('plannedStart', '<', coming.end)
    .where((eb) =>
      eb.or([
        eb('plannedStart', '>=', coming.start),
        eb('completedAt', '>=', coming.start),
        eb('status', '=', 'scheduled'),
      ]),
    );
  const underWay = own.where(sql<boolean>`status in ('en_route', 'in_progress')`);

  const rows = await db
    .selectFrom(planned.union(underWay).as('job'))
    .innerJoin('customers', 'customers.id', 'job.customerId')
    .selectAll('job')
    .select(lastVisitTo(acting, sql.ref('job.siteId')).as('lastVisit'))
    .where('customers.deletedAt', 'is', null)
    .execute();
  return recordsOf(acting, rows);
}

async function unreadConflicts(acting: Acting, jobs: FieldJob[]): Promise<Conflict[]> {
  const unread = acting.db
    .selectFrom('conflicts')
    .where('conflicts.technicianId', '=', acting.user.id)
    .where('acknowledgedAt', 'is', null);
  return (await withBothVersions(acting, unread)).map((conflict) => {
    const stillTheirs = jobs.some(({ id }) => id === conflict.interventionId);
    const differences = conflict.differences.filter(
      ({ field }) => stillTheirs || toldOnceWithdrawn.includes(field),
    );
    return { ...conflict, differences };
  });
}

export async function readDays(acting: Acting): Promise<FieldDays> {
  const { timeZone } = acting.company;
  const today = dayOf(acting.now, timeZone);
  const lastDay = addDays(today, DAYS_AHEAD);
  const jobs = await ownJobs(acting, today, lastDay);
  const breaks = await breaksWithin(acting, daySpan(today, timeZone));
  return {
    lastDay,
    jobs,
    breaks: breaks.filter(({ userId }) => userId === acting.user.id),
    conflicts: await unreadConflicts(acting, jobs),
  };
}
