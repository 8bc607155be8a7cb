import { historyProblems } from '@aplomb/domain/history/problems';
import type { Story } from '@aplomb/domain/history/story';
import { sql } from 'kysely';
import type { Acting, Tenant } from '../../db/tenant';
import { readCustomer } from '../customers/queries';
import { holdJob, readJob } from '../interventions/queries';
import { recordOf } from '../interventions/record';
import { wholeTimeline } from '../interventions/timeline';
import { orderReport } from '../reports/order';
import { listedJobs } from './list';
import { notesOf } from './notes';

function latestReport(
  { db }: Tenant,
  interventionId: string,
): Promise<{ issuedTo: string } | undefined> {
  return db
    .selectFrom('reports')
    .select(sql<string>`snapshot #>> '{parties,0,value}'`.as('issuedTo'))
    .where('interventionId', '=', interventionId)
    .orderBy('version', 'desc')
    .executeTakeFirst();
}

export async function readStory(acting: Acting, { id }: { id: string }): Promise<Story> {
  const job = await readJob(acting, id);
  const report = await latestReport(acting, id);
  const linked = sql<boolean>`(follows_id = ${id} or id = ${job.followsId})`;
  return {
    job: {
      ...(await recordOf(acting, job)),
      invoiced: Boolean(job.invoiced),
      noCharge: Boolean(job.noCharge),
    },
    timeline: await wholeTimeline(acting, id),
    notes: await notesOf(acting, id),
    related: await listedJobs(acting.db, linked).orderBy('createdAt').execute(),
    formerName: report && report.issuedTo !== job.customerName ? report.issuedTo : null,
    hasReport: report !== undefined,
    erased: (await readCustomer(acting, job.customerId)).deletedAt !== null,
  };
}

export async function buildMissingReport(
  tenant: Tenant,
  { id }: { id: string },
): Promise<Record<string, never>> {
  const job = await holdJob(tenant, id);
  if (job.status !== 'completed') throw historyProblems.notCompleted();
  if (!(await latestReport(tenant, id))) await orderReport(tenant, job, { email: false });
  return {};
}
