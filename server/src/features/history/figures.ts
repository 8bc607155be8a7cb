import { found } from '@aplomb/domain/api/problem';
import { type Figures, RETURN_DAYS, type Selection } from '@aplomb/domain/history/selection';
import { sql } from 'kysely';
import type { Acting } from '../../db/tenant';
import { selected } from './selection';

export async function readFigures(acting: Acting, selection: Selection): Promise<Figures> {
  const { rows } = await sql<Figures>`
    with job as materialized (
      select id, site_id, type, status, listed_at, created_at, arrived_at, on_site_min
      from interventions where ${await selected(acting, selection)}
    ), done as (
      select count(*), percentile_cont(0.5) within group (order by on_site_min) as median_min
      from job where status = 'completed'
    ), response as (
      -- A job that was logged after the visit says nothing of how fast the firm came.
      select percentile_cont(0.5) within group (
        order by date_part('epoch', arrived_at - created_at) / 60
      ) as median_min
      from job where arrived_at >= created_at
    ), returned as (
      select count(*) from job
      where status = 'completed' and exists (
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
      (select count(*) from job) as count,
      done.median_min as median_on_site_min,
      response.median_min as median_response_min,
      returned.count::float / nullif(done.count, 0) as return_share,
      review.rating,
      review.count as reviews,
      (select coalesce(json_agg(bar order by month, type), '[]') from bar) as months
    from done, response, returned, review`.execute(acting.db);
  return found(rows[0]);
}
