import type { Page, Paging } from '@aplomb/domain/api/paging';
import { MAX_DURATION_MIN } from '@aplomb/domain/interventions/intervention';
import type { WaitingJob } from '@aplomb/domain/planning/endpoints';
import type { Absence, CrewMember, PlannedJob, Situation } from '@aplomb/domain/planning/plan';
import { addMinutes, type Span } from '@aplomb/domain/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { haltedAt } from '../field/halt';
import { selectJobs } from '../interventions/queries';
import { breaksWithin } from '../presence/queries';

/** Jobs on the calendar that touch the span. None outlasts a day, which bounds the index scan. */
export function plannedWithin({ start, end }: Span): RawBuilder<boolean> {
  return sql`(status in ('scheduled', 'en_route', 'in_progress', 'completed')
    and planned_start > ${addMinutes(start, -MAX_DURATION_MIN)} and planned_start < ${end}
    and planned_start + duration_min * interval '1 minute' > ${start})`;
}

const trouble = sql<PlannedJob['trouble']>`case
  when status = 'in_progress' and ${haltedAt.expression} is not null then 'halted'
  when id in (select intervention_id from conflicts where reviewed_at is null) then 'conflict'
end`;

async function plannedJobs({ db }: Tenant, condition: RawBuilder<unknown>): Promise<PlannedJob[]> {
  // A week is thousands of rows, and one JSON value parses several times faster than they do.
  const { rows } = await sql<{ jobs: PlannedJob[] | null }>`
    select json_agg(job) as jobs from (
      select id, title, type, priority, status, version, seen_at is not null as seen,
        duration_min as "durationMin", technician_id as "technicianId",
        to_char(planned_start, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "plannedStart",
        (select name from customers where id = customer_id) as "customerName",
        ${trouble} as trouble
      from interventions
      where ${condition}
      order by planned_start, id
    ) as job`.execute(db);
  return rows[0]?.jobs ?? [];
}

/** Work in progress always comes along: it holds its technician, whatever its planned time. */
export function jobsWithin(
  tenant: Tenant,
  span: Span,
  technicianId?: string,
): Promise<PlannedJob[]> {
  const whose = technicianId ? sql`technician_id = ${technicianId}` : sql`true`;
  return plannedJobs(tenant, sql`${whose} and (${plannedWithin(span)} or status = 'in_progress')`);
}

export function jobsDuring(tenant: Tenant, absences: Absence[]): Promise<PlannedJob[]> {
  const each = absences.map(
    (away) => sql`technician_id = ${away.userId} and ${plannedWithin(away)}`,
  );
  return plannedJobs(tenant, sql.join([sql`false`, ...each], sql` or `));
}

function readCrew({ db }: Tenant, userId?: string): Promise<CrewMember[]> {
  const people = db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'skills', 'homeLat', 'homeLng', 'workingHours'])
    .select(sql<boolean>`active and works_in_field`.as('active'))
    .select(
      sql<
        string | null
      >`(select max(valid_until) from welder_qualifications where user_id = users.id)`.as(
        'weldsUntil',
      ),
    );
  return (userId ? people.where('id', '=', userId) : people).orderBy('name').execute();
}

/** The plan over a span, for everyone or for one person. */
export async function readSituation(
  tenant: Tenant,
  span: Span,
  userId?: string,
): Promise<Situation> {
  const jobs = await jobsWithin(tenant, span, userId);
  const withJobs = new Set(jobs.map((job) => job.technicianId));
  const people = await readCrew(tenant, userId);
  return {
    jobs,
    crew: people.filter(({ id, active }) => active || withJobs.has(id)),
    absences: await tenant.db
      .selectFrom('absences')
      .selectAll()
      .where('end', '>', span.start)
      .where('start', '<', span.end)
      .execute(),
    breaks: await breaksWithin(tenant, span),
    now: tenant.now,
    zone: tenant.company.timeZone,
  };
}

/** Emergencies first, then jobs that have a time, then by the day they are due or were logged. */
const urgency = sql<string>`priority || (planned_start is null)
  || to_char(coalesce(planned_start, due_by, created_at), 'YYYYMMDDHH24MI')`;
const followedOutcome = sql<WaitingJob['followedOutcome']>`(
  select outcome from interventions as followed where id = interventions.follows_id
)`;
const quoteStatus = sql<WaitingJob['quoteStatus']>`(
  select status from documents where intervention_id = interventions.id and kind = 'quote'
  order by created_at desc limit 1
)`;

export function listToPlan({ db }: Tenant, paging: Paging): Promise<Page<WaitingJob>> {
  const waiting = selectJobs(db)
    .select([
      urgency.as('urgency'),
      followedOutcome.as('followedOutcome'),
      quoteStatus.as('quoteStatus'),
    ])
    .where(sql<boolean>`status in ('draft', 'postponed')`);
  return readPage(db.selectFrom(waiting.as('waiting')).selectAll(), paging, ['urgency', 'number']);
}
