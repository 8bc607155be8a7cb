import { randomUUID } from 'node:crypto';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { Report } from '@aplomb/domain/reports/report';
import { claimKey } from '../../db/publicKeys';
import type { Tenant } from '../../db/tenant';
import { enqueue } from '../../queue/task';
import type { EventListener } from '../interventions/events';
import { recordOf } from '../interventions/record';
import { buildReport } from './build';
import { drawCode } from './code';
import { describeReport, holdReport, versionsOf } from './queries';
import { takeSnapshot } from './snapshot';

/** Fixes the words of a completed job's next report, and queues its PDF. */
export async function orderReport(
  tenant: Tenant,
  job: Intervention,
  { email = true } = {},
): Promise<void> {
  const { db } = tenant;
  const id = randomUUID();
  let code = drawCode();
  while (!(await claimKey(tenant, 'verify', code, id))) code = drawCode();

  const [latest] = await versionsOf(tenant, job.id);
  const snapshot = await takeSnapshot(tenant, await recordOf(tenant, job));
  await db
    .insertInto('reports')
    .values({
      id,
      code,
      interventionId: job.id,
      customerId: job.customerId,
      version: (latest?.version ?? 0) + 1,
      snapshot: JSON.stringify(snapshot),
    })
    .execute();
  // Until the new version is built, nobody should take the old one for it.
  if (latest)
    await db
      .updateTable('interventions')
      .set({ reportPdfKey: null })
      .where('id', '=', job.id)
      .execute();
  await enqueue(tenant, buildReport, { id, email });
}

export const reportOnCompletion: EventListener = async (tenant, job, event) => {
  if (event.type === 'status' && event.facts.to === 'completed') await orderReport(tenant, job);
};

export async function retryReport(tenant: Tenant, { id }: { id: string }): Promise<Report> {
  const { report } = await holdReport(tenant, id);
  if (report.status === 'failed') {
    await tenant.db
      .updateTable('reports')
      .set({ status: 'building', error: null })
      .where('id', '=', id)
      .execute();
    await enqueue(tenant, buildReport, { id, email: true });
  }
  return describeReport(tenant, id);
}
