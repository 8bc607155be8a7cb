import { DOWNLOAD_DAYS, reportFileName } from '@aplomb/domain/reports/report';
import { both } from '@aplomb/domain/text/localized';
import type { Response } from 'express';
import { findKey } from '../../db/publicKeys';
import { inCompany } from '../../db/tenant';
import { sendDownload } from '../../http/answer';
import { html } from '../../http/html';
import type { Services } from '../../services/services';
import { readBytes } from '../files/storage';
import { answerLink, type DrawPage } from '../letterhead/linkedPage';
import { findReport } from './queries';

const words = {
  title: both('This link has expired', 'Ce lien a expiré'),
  advice: both(
    `To keep your report private, its link works for ${DOWNLOAD_DAYS} days. Ask us and we will send it again.`,
    `Pour protéger votre rapport, son lien fonctionne ${DOWNLOAD_DAYS} jours. Contactez-nous et nous vous le renverrons.`,
  ),
};

const expiredPage: DrawPage = async (tenant, link) => {
  const language = (await findReport(tenant, link.subjectId))?.snapshot.language;
  return language
    ? { status: 410, language, title: words.title, body: html`<p>${words.advice[language]}</p>` }
    : null;
};

/** The private link that stands in for a report too large to attach. */
export async function downloadReport(
  services: Services,
  response: Response,
  token: string,
): Promise<void> {
  const link = await findKey(services, 'download', token);
  const report =
    link && (await inCompany(services, link, (tenant) => findReport(tenant, link.subjectId)));
  if (!link || link.expired || !report?.pdfKey)
    return answerLink(services, response, ['download', token], expiredPage);

  await sendDownload(response, {
    contentType: 'application/pdf',
    fileName: reportFileName(report.snapshot.number, report.version),
    body: await readBytes({ services, companyId: link.companyId }, report.pdfKey),
  });
}
