import { both } from '@aplomb/domain/text/localized';
import { formatsFor } from '@aplomb/domain/time/formats';
import { anyOf } from '../../db/expressions';
import { html, type Printable } from '../../http/html';
import { factList } from '../letterhead/customerPage';
import type { DrawPage } from '../letterhead/linkedPage';
import { findReport, versionsOf } from './queries';

const words = {
  title: both('We issued this report', 'Nous avons émis ce rapport'),
  current: both('This is the current version.', 'Il s’agit de la version en vigueur.'),
  number: both('Number', 'Numéro'),
  version: both('Version', 'Version'),
  issued: both('Issued on', 'Émis le'),
  fingerprint: both('SHA-256 of the PDF', 'SHA-256 du PDF'),
  copyFingerprint: both(
    'SHA-256 of the technician’s copy',
    'SHA-256 de l’exemplaire du technicien',
  ),
  advice: both(
    'A file with the same SHA-256 has not been altered since.',
    'Un fichier qui a la même empreinte SHA-256 n’a pas été modifié depuis.',
  ),
};

/** Anyone who holds the paper can open it, so it says nothing of the customer or the work. */
export const verifyPage: DrawPage = async (tenant, link) => {
  const report = await findReport(tenant, link.subjectId);
  if (!report?.pdfKey) return null;

  const { language, number } = report.snapshot;
  const { longDate } = formatsFor(language, tenant.company.timeZone);
  const [latest = report] = await versionsOf(tenant, report.interventionId);
  const files = await tenant.db
    .selectFrom('files')
    .select(['id', 'sha256'])
    .where('id', '=', anyOf([report.pdfKey, report.fieldCopyKey]))
    .execute();
  const fingerprint = (key: string | null): Printable =>
    key && html`<code>${files.find(({ id }) => id === key)?.sha256}</code>`;

  const replaced = both(
    `It was replaced by version ${latest.version} on ${longDate(latest.createdAt)}.`,
    `Il a été remplacé par la version ${latest.version} le ${longDate(latest.createdAt)}.`,
  );
  const [tone, standing] =
    latest.version > report.version ? ['amber', replaced] : ['green', words.current];
  const facts = factList(language, [
    [words.number, number],
    [words.version, report.version],
    [words.issued, longDate(report.createdAt)],
    [words.fingerprint, fingerprint(report.pdfKey)],
    [words.copyFingerprint, fingerprint(report.fieldCopyKey)],
  ]);
  const body = html`<p class="notice ${tone}">${standing[language]}</p>
    ${facts}<small>${words.advice[language]}</small>`;
  return { language, title: words.title, body };
};
