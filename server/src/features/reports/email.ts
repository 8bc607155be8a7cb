import { reportProblems } from '@aplomb/domain/reports/problems';
import {
  DOWNLOAD_DAYS,
  MAX_ATTACHMENT_BYTES,
  type Report,
  reportFileName,
} from '@aplomb/domain/reports/report';
import { dotted } from '@aplomb/domain/text/dotted';
import { both } from '@aplomb/domain/text/localized';
import { issueToken } from '../../db/publicKeys';
import type { Tenant } from '../../db/tenant';
import { readCustomer } from '../customers/queries';
import { composeEmail, type Letter } from '../notifications/emailLayout';
import { queueMessage } from '../notifications/queue';
import { issueReviewLink, type ReviewLink } from '../reviews/links';
import { describeReport, holdReport } from './queries';
import type { StoredReport } from './tables';

const phrases = {
  greeting: both('Hello,', 'Bonjour,'),
  attached: both(
    'The report of our visit is attached. Please keep it with your records.',
    'Vous trouverez ci-joint le rapport de notre intervention. Nous vous invitons à le conserver.',
  ),
  linked: both(
    `The report of our visit is too large to attach. You can download it for ${DOWNLOAD_DAYS} days with the private link below.`,
    `Le rapport de notre intervention est trop volumineux pour être joint. Le lien privé ci-dessous permet de le télécharger pendant ${DOWNLOAD_DAYS} jours.`,
  ),
  replaces: both('It replaces the earlier version.', 'Il remplace la version précédente.'),
  job: both('Intervention', 'Intervention'),
  date: both('Date', 'Date'),
  outcome: both('Outcome', 'Résultat'),
  download: both('Download the report', 'Télécharger le rapport'),
  review: both('Leave a review', 'Laisser un avis'),
};

function letterFor({ snapshot, version }: StoredReport, carried: 'attached' | 'linked'): Letter {
  const { firm, words, parties, alerts, badges } = snapshot;
  const where = parties.filter(({ label }) => label === words.site || label === words.technician);
  return {
    senderName: firm.name,
    replyTo: firm.email,
    accent: firm.accent,
    subject: dotted(`${words.report} ${snapshot.number}`, version > 1 && `version ${version}`),
    paragraphs: [phrases.greeting, phrases[carried], ...(version > 1 ? [phrases.replaces] : [])],
    warnings: alerts,
    facts: [
      [phrases.job, snapshot.title],
      [phrases.date, snapshot.date],
      ...where.map(({ label, value }): [string, string] => [label, value]),
      [phrases.outcome, badges.at(-1)?.label ?? words.completed],
    ],
    footnote: firm.footer,
  };
}

/** Emails a built report, to its customer unless `to` is given. False if there is no address. */
export async function emailReport(
  tenant: Tenant,
  report: StoredReport,
  { to, review }: { to?: string; review: ReviewLink | null },
): Promise<boolean> {
  const { db, services } = tenant;
  const { id, pdfKey, snapshot, customerId, interventionId } = report;
  if (!pdfKey) throw reportProblems.notBuilt();
  const recipient = to ?? (await readCustomer(tenant, customerId)).email;
  if (!recipient) return false;

  const { bytes } = await db
    .selectFrom('files')
    .select('bytes')
    .where('id', '=', pdfKey)
    .executeTakeFirstOrThrow();
  const fits = bytes <= MAX_ATTACHMENT_BYTES;
  const letter = letterFor(report, fits ? 'attached' : 'linked');
  if (fits) {
    letter.attachments = [
      { fileName: reportFileName(snapshot.number, report.version), fileKey: pdfKey },
    ];
    if (review) letter.action = { label: phrases.review, url: review.url };
  } else {
    const token = await issueToken(tenant, 'download', id, DOWNLOAD_DAYS * 24 * 60);
    letter.action = {
      label: phrases.download,
      url: `${services.settings.PUBLIC_URL}/download/${token}`,
    };
  }

  const content = composeEmail(snapshot.language, letter);
  const queued = await queueMessage(tenant, {
    recipient,
    template: 'report',
    content,
    interventionId,
    customerId,
  });
  await db
    .updateTable('reports')
    .set({ notificationIds: report.notificationIds.concat(queued ?? []) })
    .where('id', '=', id)
    .execute();
  return true;
}

export async function sendReport(
  tenant: Tenant,
  { id, to }: { id: string; to?: string },
): Promise<Report> {
  const { report, job } = await holdReport(tenant, id);
  const invitesReview =
    !to &&
    report.customerId === job.customerId &&
    !report.snapshot.hiddenSections.includes('review');
  const review = invitesReview ? await issueReviewLink(tenant, job.id) : null;
  if (!(await emailReport(tenant, report, { to, review }))) throw reportProblems.noEmail();
  return describeReport(tenant, id);
}
