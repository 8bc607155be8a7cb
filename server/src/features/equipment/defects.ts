import type { Received } from '@aplomb/domain/api/endpoint';
import type { Page } from '@aplomb/domain/api/paging';
import { found, problems } from '@aplomb/domain/api/problem';
import type { ChecklistItem, JobChecklist } from '@aplomb/domain/checklists/checklist';
import type { Defect, DefectClosing } from '@aplomb/domain/equipment/defect';
import type { defectEndpoints } from '@aplomb/domain/equipment/endpoints';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { readPage } from '../../db/paging';
import type { Acting, Tenant } from '../../db/tenant';
import { holdJobForCapture } from '../captures/admission';
import { readCustomer } from '../customers/queries';
import { deviceTime, recordEvent } from '../interventions/events';
import { holdJob, readJob } from '../interventions/queries';

export function listDefects(
  { db }: Tenant,
  { siteId, open, ...paging }: Received<typeof defectEndpoints.list>,
): Promise<Page<Defect>> {
  let query = db.selectFrom('defects').selectAll();
  if (siteId) query = query.where('siteId', '=', siteId);
  if (open !== undefined) query = query.where('closedAt', open ? 'is' : 'is not', null);
  return readPage(query, paging, ['openedAt', 'id'], 'desc');
}

/** A not-ok item opens a defect. Corrected during the same visit, it leaves none behind. */
export async function syncDefect(
  { db, now }: Tenant,
  visit: Pick<Defect, 'interventionId' | 'siteId'>,
  { referenceCode, trade }: JobChecklist,
  item: ChecklistItem,
): Promise<void> {
  const key = { ...visit, referenceCode, itemCode: item.code };
  if (item.result !== 'nok') {
    await db
      .deleteFrom('defects')
      .where((eb) => eb.and(key))
      .where('closedAt', 'is', null)
      .execute();
    return;
  }
  const { labels, comment, severity } = item;
  await db
    .insertInto('defects')
    .values({
      ...key,
      trade,
      labels,
      comment,
      severity,
      openedAt: item.answeredAt ?? now,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'interventionId', 'siteId', 'referenceCode', 'itemCode'])
        .doUpdateSet({ labels, comment, severity }),
    )
    .execute();
}

async function readDefect({ db }: Tenant, id: string): Promise<Defect> {
  return found(await db.selectFrom('defects').selectAll().where('id', '=', id).executeTakeFirst());
}

/** The first closing stands. `job` is the one whose timeline tells of it. */
async function close(
  tenant: Tenant,
  job: Intervention | null,
  { id, note, at }: DefectClosing,
  closingJobId: string | null,
): Promise<Defect> {
  const closed = await tenant.db
    .updateTable('defects')
    .set({ closedAt: deviceTime(tenant, at), closingNote: note, closingJobId })
    .where('id', '=', id)
    .where('closedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!closed) return readDefect(tenant, id);
  if (!job) return closed;
  await recordEvent(tenant, job, {
    type: 'defect_closed',
    facts: { labels: closed.labels },
    siteId: closed.siteId,
    note,
    at,
  });
  return closed;
}

export async function closeDefect(acting: Acting, closing: DefectClosing): Promise<Defect> {
  const { interventionId } = await readDefect(acting, closing.id);
  // The job that found it may have gone to another customer, and been erased with them.
  const { customerId } = await readJob(acting, interventionId);
  const { deletedAt } = await readCustomer(acting, customerId);
  return close(acting, deletedAt ? null : await holdJob(acting, interventionId), closing, null);
}

export async function closeDefectOnJob(
  acting: Acting,
  closing: Received<typeof defectEndpoints.closeOnJob>,
): Promise<Defect> {
  const { job, visited } = await holdJobForCapture(acting, closing.interventionId, closing.at);
  const { siteId } = await readDefect(acting, closing.id);
  if (siteId !== visited.siteId) throw problems.notFound();
  return close(acting, job, closing, job.id);
}
