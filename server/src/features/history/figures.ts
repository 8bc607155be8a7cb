import { found } from '@aplomb/domain/api/problem';
import { type Figures, RETURN_DAYS, type Selection } from '@aplomb/domain/history/selection';
import { sql } from 'kysely';
import { type Acting, allowParallelReads } from '../../db/tenant';
import { selected } from './selection';

export async function readFigures(acting: Acting, selection: Selection): Promise<Figures> {
  await allowParallelReads(acting);
  // A selection is found once and kept aside. The whole history is quicker read again.
  const kept = Object.keys(selection).length > 0 ? sql`materialized` : sql`not materialized`;
  const { rows } = await sql<Figures>`
    with job as ${kept} (
      select id, site_id, type, listed_at, created_at, arrived_at, on_site_min,
        status = 'completed' as done
      from interventions where ${await selected(acting, selection)}
    ), whole as (
      select
        count(*),
        count(*) filter (where done) as done,
        percentile_cont(0.5) within group (order by on_site_min)
          filter (where done) as median_on_site_min,
        -- A job that was logged after the visit says nothing of how fast the firm came.
        percentile_cont(0.5) within group (order by date_part('epoch', arrived_at - created_at) / 60)
          filter (where arrived_at >= created_at) as median_response_min
      from job
    ), returned as (
      select count(*) from job
      where done and exists (
        select from interventions as earlier
        where (earlier.site_id, earlier.type) = (job.site_id, job.type) and earlier.id <> job.id
          and earlier.completed_at <= job.arrived_at
          and earlier.completed_at >= job.arrived_at - make_interval(days => ${sql.lit(RETURN_DAYS)})
      )
    ), review as (
      select count(rating), avg(rating)::float as rating
      from job join reviews on intervention_id = job.id where submitted_at is not null
    ), bar as (
      select date_trunc('month', listed_at at time zone ${acting.company.timeZone})::date as month,
        type, count(*)
      from job group by 1, 2
    )
    select
      whole.count,
      median_on_site_min,
      median_response_min,
      returned.count::float / nullif(whole.done, 0) as return_share,
      review.rating,
      review.count as reviews,
      (select coalesce(json_agg(bar order by month, type), '[]') from bar) as months
    from whole, returned, review`.execute(acting.db);
  return found(rows[0]);
}
