import { found } from '@aplomb/domain/api/problem';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { assembleChecklists, type ChecklistRows } from '../checklists/assemble';
import { sheetsByJob } from '../checklists/sheets';

type Stored = Pick<JobRecord, 'materials' | 'labour' | 'equipment' | 'defects'>;
export type TradeWork = Stored & Pick<JobRecord, 'checklists' | 'closedDefects'>;

/** One row of lists, for the `job` of the query around it. */
const workOfJob = sql`
  with sheet as (
    select id, intervention_id as "interventionId",
      reference_code as "referenceCode", version, trade, names, notice, items, required,
      shows_meter_number as "showsMeterNumber", instrument_id as "instrumentId", instrument
    from job_checklists where intervention_id = job.id order by seq
  ), answer as (
    select reference_code as "referenceCode", code, counts, result, value, level, comment,
      severity, photo_id as "photoId", author_id as "authorId", iso(answered_at) as "answeredAt"
    from checklist_answers where intervention_id = job.id
  ), link as (
    select equipment_id from job_equipment where intervention_id = job.id
  ), reading as (
    select distinct on (code, unit) code, unit, value, iso(answered_at) as at
    from checklist_answers as earlier
    where site_id = job.site_id and unit is not null and counts and intervention_id <> job.id
      and answered_at <= job.begun_at
      -- A site may have two boilers: leave out the visits that were about the other one.
      and (not exists (select from link) or (
        select bool_or(equipment_id in (table link)) is not false
        from job_equipment where intervention_id = earlier.intervention_id
      ))
    order by code, unit, answered_at desc
  ), line as (
    select id, code, names, quantity::text, unit, author_id as "authorId",
      iso(created_at) as "createdAt"
    from materials where intervention_id = job.id order by created_at, id
  ), labour as (
    select minutes, author_id as "authorId" from labour_corrections where intervention_id = job.id
  ), piece as (
    select id, site_id as "siteId", kind, make, model, serial, location, archived,
      fitted_on as "fittedOn", warranty_until as "warrantyUntil", id in (table link) as linked
    from equipment where site_id = job.site_id and (not archived or id in (table link))
    order by created_at, id
  ), defect as (
    select id, site_id as "siteId", intervention_id as "interventionId", trade, labels, comment,
      severity, iso(opened_at) as "openedAt", iso(closed_at) as "closedAt",
      closing_note as "closingNote"
    from defects where site_id = job.site_id and (closed_at is null or closing_job_id = job.id)
    order by opened_at desc, id
  )
  select
    (select coalesce(json_agg(sheet), '[]') from sheet) as sheets,
    (select coalesce(json_agg(answer), '[]') from answer) as answers,
    (select coalesce(json_agg(reading), '[]') from reading) as readings,
    (select coalesce(json_agg(line), '[]') from line) as materials,
    (select to_json(labour) from labour) as labour,
    (select coalesce(json_agg(piece), '[]') from piece) as equipment,
    (select coalesce(json_agg(defect), '[]') from defect) as defects`;

/**
 * Reads several jobs' checklists, materials, equipment and defects at once, and returns the way to
 * pick out each job's. Until a job begins, its sheets are the catalogue's.
 */
export async function tradeWorkOf(
  tenant: Tenant,
  jobs: Intervention[],
): Promise<(job: Intervention) => TradeWork> {
  const coming = await sheetsByJob(
    tenant,
    jobs.filter((job) => !job.arrivedAt),
  );
  // In subqueries the arrays hide their length, so that one kept plan serves any number of jobs.
  const { rows } = await sql<Stored & ChecklistRows & { id: string }>`
    select job.id, work.*
    from unnest(
      (select ${jobs.map(({ id }) => id)}::uuid[]),
      (select ${jobs.map(({ siteId }) => siteId)}::uuid[]),
      (select ${jobs.map(({ arrivedAt }) => arrivedAt ?? tenant.now)}::timestamptz[])
    ) as job (id, site_id, begun_at), lateral (${workOfJob}) as work`.execute(tenant.db);

  return (job) => {
    const work = found(rows.find(({ id }) => id === job.id));
    return {
      checklists: assembleChecklists(tenant, work, coming.get(job.id) ?? []),
      materials: work.materials,
      labour: work.labour,
      equipment: work.equipment,
      defects: work.defects.filter(({ closedAt }) => !closedAt),
      closedDefects: work.defects.filter(({ closedAt }) => closedAt),
    };
  };
}
