import { Problem } from '@aplomb/domain/api/problem';
import { dotted } from '@aplomb/domain/text/dotted';
import { both, inEachLanguage } from '@aplomb/domain/text/localized';
import type { Tenant } from '../../db/tenant';
import { reasonOf, type Run, type Task } from '../../queue/task';
import { removeBytes, storeBytes } from '../files/storage';
import type { FileFacts } from '../files/tables';
import { recordEvent } from '../interventions/events';
import { notifyStaff, OFFICE } from '../notifications/staff';
import { askForReview, issueReviewLink } from '../reviews/links';
import { emailReport } from './email';
import { type Edition, reportPictures, reportPrintout } from './printout';
import { holdReport, versionsOf } from './queries';

const QUIET_ATTEMPTS = 3;

interface Order {
  id: string;
  email: boolean;
}

/** Null when there is nothing left to build. */
async function prepare(tenant: Tenant, id: string): Promise<Edition | null> {
  const { report, job } = await holdReport(tenant, id);
  if (report.status === 'built') return null;
  const replaces = (await versionsOf(tenant, job.id)).find(
    ({ version }) => version < report.version,
  );
  if (report.snapshot.hiddenSections.includes('review'))
    return { ...report, replaces, review: null };

  await askForReview(tenant, job.id);
  return { ...report, replaces, review: await issueReviewLink(tenant, job.id) };
}

/** False if another run got there first. */
async function keep(
  tenant: Tenant,
  { id, email }: Order,
  { review }: Edition,
  [pdf, fieldCopy]: FileFacts[],
): Promise<boolean> {
  const { db } = tenant;
  const { report, job } = await holdReport(tenant, id);
  if (!pdf || report.status === 'built') return false;

  const interventionId = job.id;
  await db
    .insertInto('files')
    .values({ ...pdf, interventionId, audience: fieldCopy ? 'office' : 'job' })
    .execute();
  if (fieldCopy)
    await db
      .insertInto('files')
      .values({ ...fieldCopy, interventionId, audience: 'job' })
      .execute();
  const built = {
    status: 'built',
    error: null,
    pdfKey: pdf.id,
    fieldCopyKey: fieldCopy?.id ?? null,
  } as const;
  await db.updateTable('reports').set(built).where('id', '=', id).execute();

  const [latest] = await versionsOf(tenant, job.id);
  if (latest?.version === report.version) {
    await db
      .updateTable('interventions')
      .set({ reportPdfKey: pdf.id })
      .where('id', '=', job.id)
      .execute();
    if (email) await emailReport(tenant, { ...report, ...built }, { review });
  }
  await recordEvent(tenant, job, { type: 'report_built', facts: { version: report.version } });
  return true;
}

async function build(run: Run, order: Order): Promise<void> {
  const edition = await run.transact((tenant) => prepare(tenant, order.id));
  if (!edition) return;

  const { renderer, settings } = run.services;
  const pictures = await reportPictures(run, edition.snapshot);
  const copies = edition.review ? [edition, { ...edition, review: null }] : [edition];
  const pdfs = await Promise.all(
    copies.map(async (copy) =>
      renderer.pdf(await reportPrintout(settings.PUBLIC_URL, copy, pictures)),
    ),
  );
  const files = await Promise.all(pdfs.map((pdf) => storeBytes(run, pdf)));

  // Set inside the transaction: if only the commit's answer is lost, the files must stay.
  let kept = false;
  try {
    await run.transact(async (tenant) => {
      kept = await keep(tenant, order, edition, files);
    });
  } finally {
    if (!kept) await Promise.all(files.map(({ id }) => removeBytes(run, id)));
  }
}

/** The office is told once, and the tries go on: a file store that is away will be back. */
async function showFailure(tenant: Tenant, id: string, error: string): Promise<void> {
  const { report, job } = await holdReport(tenant, id);
  if (report.status !== 'building') return;
  await tenant.db
    .updateTable('reports')
    .set({ status: 'failed', error })
    .where('id', '=', id)
    .execute();
  await recordEvent(tenant, job, {
    type: 'report_failed',
    facts: { version: report.version },
    note: error,
  });
  await notifyStaff(tenant, OFFICE, {
    template: 'report_failed',
    title: both('A report could not be built', 'Un rapport n’a pas pu être généré'),
    body: inEachLanguage(() => dotted(job.number, job.title)),
    link: `/history/${job.id}`,
    interventionId: job.id,
  });
}

export const buildReport: Task<Order> = {
  name: 'build_report',
  run: async (run, order) => {
    try {
      await build(run, order);
    } catch (error) {
      const erasedMeanwhile =
        error instanceof Problem && ['erased', 'not_found'].includes(error.code);
      if (erasedMeanwhile) return;
      if (run.attempt > QUIET_ATTEMPTS)
        await run.transact((tenant) => showFailure(tenant, order.id, reasonOf(error as Error)));
      throw error;
    }
  },
};
