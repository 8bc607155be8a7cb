import type { JobRecord } from '../interventions/record';
import type { Language } from '../text/localized';
import { dayOf } from '../time/calendar';
import { type Formats, formatsFor } from '../time/formats';
import { type ReportWords, reportWords } from './words';

export interface Badge {
  label: string;
  tone: 'grey' | 'green' | 'amber' | 'red' | 'alarm';
}

/** What reached the server after the signature did, whatever time it claims. */
export interface SinceSigning {
  /** By a record's id, an `answerKey` or `LABOUR_KEY`. */
  marks: Map<string, 'added' | 'changed'>;
  /** How many of the photos, passages and materials that were signed for are gone. */
  removed: number;
}

export const LABOUR_KEY = 'labour';

export function answerKey(referenceCode: string, itemCode: string): string {
  return `${referenceCode}/${itemCode}`;
}

export interface Telling {
  company: { language: Language; timeZone: string; country: string };
  sinceSigning?: SinceSigning;
}

/** How one job's report speaks: the customer's language and the company's clock. */
export interface Voice {
  language: Language;
  words: ReportWords;
  formats: Formats;
  /** The day of the visit. */
  day: string;
  /** The time, with the date if that is another day. */
  moment(at: string): string;
  /** The mark for what the customer had not seen when they signed. Empty if they had. */
  lateMark(at: string | null, key: string): string;
}

export function voiceFor(job: JobRecord, { company, sinceSigning }: Telling): Voice {
  const language = job.customer.language ?? company.language;
  const words = reportWords(language);
  const formats = formatsFor(language, company.timeZone);
  const day = dayOf(job.arrivedAt ?? job.completedAt ?? job.createdAt, company.timeZone);
  return {
    language,
    words,
    formats,
    day,
    moment: (at) =>
      dayOf(at, company.timeZone) === day
        ? formats.time(at)
        : `${formats.time(at)}, ${formats.shortDay(at)}`,
    lateMark: (at, key) => {
      const datedAfter = job.signature && at && at > job.signature.signedAt;
      const mark = sinceSigning?.marks.get(key) ?? (datedAfter && 'added');
      return mark ? words[mark] : '';
    },
  };
}
