import type { JobRecord } from '../interventions/record';
import type { Language } from '../text/localized';
import { dayOf } from '../time/calendar';
import { type Formats, formatsFor } from '../time/formats';
import { type ReportWords, reportWords } from './words';

export interface Badge {
  label: string;
  tone: 'grey' | 'green' | 'amber' | 'red' | 'alarm';
}

export interface Telling {
  company: { language: Language; timeZone: string; country: string };
  /** What reached the server after the signature did, by id, whatever time it claims. */
  sinceSigning?: Map<string, 'added' | 'changed'>;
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
  lateMark(at: string | null, id?: string): string;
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
    lateMark: (at, id = '') => {
      if (!job.signature || !at) return '';
      const mark = at > job.signature.signedAt ? 'added' : sinceSigning?.get(id);
      return mark ? words[mark] : '';
    },
  };
}
