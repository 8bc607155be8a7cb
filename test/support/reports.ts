import type { Caller } from './caller';
import { readPdf } from './pdf';
import type { TestServer } from './server';

/** A job's current report, as this person gets it. */
export async function reportOf(person: Caller, job: { id: string }) {
  const { reportPdfKey } = await person.get(`/interventions/${job.id}`);
  return readPdf(await person.get(`/files/${reportPdfKey}`));
}

export const linkTo = (pdf: { links: string[] }, page: 'review' | 'verify') =>
  pdf.links.find((url) => url.includes(`/${page}/`));

export const reportEmails = ({ sent }: Pick<TestServer, 'sent'>, to: string) =>
  sent.emails.filter(
    ({ recipient, subject }) => recipient === to && /report|Rapport/.test(subject),
  );

/** Opens one of the customers' pages, or sends its form. */
export async function visit(url: string, form?: Record<string, string>) {
  const response = await fetch(url, form && { method: 'POST', body: new URLSearchParams(form) });
  return { status: response.status, html: await response.text() };
}
