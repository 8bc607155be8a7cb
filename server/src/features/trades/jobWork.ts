import { found } from '@aplomb/domain/api/problem';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { assembleChecklists, type ChecklistRows } from '../checklists/assemble';
import type { Sheet } from '../checklists/tables';

type Stored = Pick<JobRecord, 'materials' | 'labour' | 'equipment' | 'defects'>;
export type TradeWork = Stored & Pick<JobRecord, 'checklists' | 'closedDefects'>;

/** A job's checklists, materials, equipment and defects. Until it begins, its sheets are the catalogue's. */
export async function tradeWorkOf(
  tenant: Tenant,
  job: Intervention,
  comingSheets: Sheet[],
): Promise<TradeWork> {
  const { id, siteId } = job;
  const { rows } = await sql<Stored & ChecklistRows>`
    with sheet as (
      select reference_code as "referenceCode", version, trade, names, notice, items, required,
        shows_meter_number as "showsMeterNumber", instrument_id as "instrumentId", instrument
      from job_checklists where intervention_id = ${id} order by seq
    ), answer as (
      select reference_code as "referenceCode", code, counts, result, value, level, comment,
        severity, photo_id as "photoId", author_id as "authorId", iso(answered_at) as "answeredAt"
      from checklist_answers where intervention_id = ${id}
    ), link as (
      select equipment_id from job_equipment where intervention_id = ${id}
    ), reading as (
      select distinct on (code, unit) code, unit, value, iso(answered_at) as at
      from checklist_answers as earlier
      where site_id = ${siteId} and unit is not null and counts and intervention_id <> ${id}
        and answered_at <= ${job.arrivedAt ?? tenant.now}
        -- A site may have two boilers: leave out the visits that were about the other one.
        and (not exists (select from link) or (
          select bool_or(equipment_id in (table link)) is not false
          from job_equipment where intervention_id = earlier.intervention_id
        ))
      order by code, unit, answered_at desc
    ), line as (
      select id, code, names, quantity::text, unit, author_id as "authorId",
        iso(created_at) as "createdAt"
      from materials where intervention_id = ${id} order by created_at, id
    ), labour as (
      select minutes, author_id as "authorId" from labour_corrections where intervention_id = ${id}
    ), piece as (
      select id, site_id as "siteId", kind, make, model, serial, location, archived,
        fitted_on as "fittedOn", warranty_until as "warrantyUntil", id in (table link) as linked
      from equipment where site_id = ${siteId} and (not archived or id in (table link))
      order by created_at, id
    ), defect as (
      select id, site_id as "siteId", intervention_id as "interventionId", trade, labels, comment,
        severity, iso(opened_at) as "openedAt", iso(closed_at) as "closedAt",
        closing_note as "closingNote"
      from defects where site_id = ${siteId} and (closed_at is null or closing_job_id = ${id})
      order by opened_at desc, id
    )
    select
      (select coalesce(json_agg(sheet), '[]') from sheet) as sheets,
      (select coalesce(json_agg(answer), '[]') from answer) as answers,
      (select coalesce(json_agg(reading), '[]') from reading) as readings,
      (select coalesce(json_agg(line), '[]') from line) as materials,
      (select to_json(labour) from labour) as labour,
      (select coalesce(json_agg(piece), '[]') from piece) as equipment,
      (select coalesce(json_agg(defect), '[]') from defect) as defects`.execute(tenant.db);

  const { materials, labour, equipment, defects, ...checklistRows } = found(rows[0]);
  return {
    checklists: assembleChecklists(tenant, job, checklistRows, comingSheets),
    materials,
    labour,
    equipment,
    defects: defects.filter(({ closedAt }) => !closedAt),
    closedDefects: defects.filter(({ closedAt }) => closedAt),
  };
}
