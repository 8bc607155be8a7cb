import { found } from '@aplomb/domain/api/problem';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { handedOver } from '@aplomb/domain/planning/displacement';
import { spanOf } from '@aplomb/domain/planning/plan';
import type { Tenant } from '../../db/tenant';
import { holdJob } from '../interventions/queries';
import { readSite } from '../customers/queries';
import { updateJob } from '../interventions/update';
import { withJobs } from './availability';
import { lastFixes } from './mapQueries';
import { readSituation } from './queries';

/** Each job keeps its time, so its customer need hear nothing. Returns those that found a taker. */
export async function handOverAbsence(
  tenant: Tenant,
  { id }: { id: string },
): Promise<Intervention[]> {
  const absence = found(
    await tenant.db.selectFrom('absences').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const { jobsToMove } = await withJobs(tenant, absence);
  const positions = await lastFixes(tenant);
  const handed = [];
  for (const job of jobsToMove.filter((booked) => spanOf(booked).end > tenant.now)) {
    const details = await holdJob(tenant, job.id);
    const { lat, lng } = await readSite(tenant, details.siteId);
    const situation = await readSituation(tenant, spanOf(job));
    const [taken] = handedOver([job], [{ ...details, lat, lng }], situation, positions);
    if (!taken) continue;
    const { technicianId, version } = taken;
    handed.push(await updateJob(tenant, { id: job.id, version, technicianId }));
  }
  return handed;
}
