import type { Page } from '@aplomb/domain/api/paging';
import { found } from '@aplomb/domain/api/problem';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { Report } from '@aplomb/domain/reports/report';
import { anyOf } from '../../db/expressions';
import { wholeList } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { holdJob, readJob } from '../interventions/queries';
import type { ReportColumns, StoredReport } from './tables';

export function findReport({ db }: Tenant, id: string): Promise<StoredReport | undefined> {
  return db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Holds the report's job, so that writes take turns and none follows an erasure. */
export async function holdReport(
  tenant: Tenant,
  id: string,
): Promise<{ report: StoredReport; job: Intervention }> {
  const owner = await tenant.db
    .selectFrom('reports')
    .select('interventionId')
    .where('id', '=', id)
    .executeTakeFirst();
  const job = await holdJob(tenant, found(owner).interventionId);
  return { job, report: found(await findReport(tenant, id)) };
}

/** Newest first. */
export function versionsOf(
  { db }: Tenant,
  interventionId: string,
): Promise<Pick<ReportColumns, 'version' | 'code' | 'createdAt'>[]> {
  return db
    .selectFrom('reports')
    .select(['version', 'code', 'createdAt'])
    .where('interventionId', '=', interventionId)
    .orderBy('version', 'desc')
    .execute();
}

async function describeWhere(
  { db }: Tenant,
  column: 'id' | 'interventionId',
  id: string,
): Promise<Report[]> {
  const reports = await db
    .selectFrom('reports')
    .innerJoin('customers', 'customers.id', 'reports.customerId')
    .select([
      'reports.id',
      'interventionId',
      'reports.version',
      'status',
      'error',
      'pdfKey',
      'code',
    ])
    .select(['reports.createdAt', 'notificationIds', 'customers.email as customerEmail'])
    .where(`reports.${column}`, '=', id)
    .orderBy('reports.version', 'desc')
    .execute();
  const emails = await db
    .selectFrom('notifications')
    .select(['id', 'recipient', 'status', 'error', 'createdAt', 'sentAt'])
    .where('id', '=', anyOf(reports.flatMap((report) => report.notificationIds)))
    .orderBy('createdAt', 'desc')
    .execute();
  return reports.map((report) => ({
    ...report,
    deliveries: emails.filter((email) => report.notificationIds.includes(email.id)),
  }));
}

export async function describeReport(tenant: Tenant, id: string): Promise<Report> {
  return found((await describeWhere(tenant, 'id', id))[0]);
}

export async function listReports(tenant: Tenant, { id }: { id: string }): Promise<Page<Report>> {
  const job = await readJob(tenant, id);
  return wholeList(await describeWhere(tenant, 'interventionId', job.id));
}

/** The key of the technician's copy, if `pdfKey` is a report that has one. */
export async function fieldCopyOf({ db }: Tenant, pdfKey: string): Promise<string | null> {
  const report = await db
    .selectFrom('reports')
    .select('fieldCopyKey')
    .where('pdfKey', '=', pdfKey)
    .executeTakeFirst();
  return report?.fieldCopyKey ?? null;
}
