import { outcomeNames, priorityNames } from '../interventions/names';
import type { JobRecord } from '../interventions/record';
import type { Language } from '../text/localized';
import { partiesOf, type ReportFact, timesOf } from './facts';
import { alertsOf, type ReportAlert } from './alerts';
import { checklistsOf, type ReportChecklist } from './findings';
import { type Badge, type Telling, voiceFor } from './voice';
import type { ReportWords } from './words';
import {
  materialsOf,
  passagesOf,
  photosOf,
  type ReportMaterial,
  type ReportPassage,
  type ReportPhotos,
} from './work';

/** A report in words. The PDF and the summary read before signing are both drawn from it. */
export interface ReportContent {
  language: Language;
  words: ReportWords;
  number: string;
  title: string;
  date: string;
  badges: Badge[];
  parties: ReportFact[];
  times: ReportFact[];
  alerts: ReportAlert[];
  asked: string;
  passages: ReportPassage[];
  photos: ReportPhotos;
  checklists: ReportChecklist[];
  materials: ReportMaterial[];
  signature: { fileKey: string; name: string; when: string; late: string } | null;
}

function badgesOf({ priority, outcome }: JobRecord, language: Language): Badge[] {
  const badges: Badge[] = [];
  if (priority === 'emergency')
    badges.push({ label: priorityNames.emergency[language], tone: 'alarm' });
  if (outcome)
    badges.push({
      label: outcomeNames[outcome][language],
      tone: outcome === 'resolved' ? 'green' : 'amber',
    });
  return badges;
}

export function reportContent(job: JobRecord, telling: Telling): ReportContent {
  const voice = voiceFor(job, telling);
  const { language, words, formats } = voice;
  const { country, timeZone } = telling.company;
  const { signature } = job;
  const removed = telling.sinceSigning?.removed;
  return {
    language,
    words,
    number: job.number,
    title: job.title,
    date: formats.longDate(voice.day),
    badges: badgesOf(job, language),
    parties: partiesOf(job, voice, country),
    times: timesOf(job, voice),
    alerts: alertsOf(job, voice),
    asked: job.description,
    passages: passagesOf(job, voice),
    photos: photosOf(job, voice),
    checklists: checklistsOf(job, voice),
    materials: materialsOf(job, voice),
    signature: signature && {
      fileKey: signature.imageKey,
      name: signature.signerName,
      when: `${formats.longDate(signature.signedAt)}, ${formats.time(signature.signedAt)} (${timeZone})`,
      late: removed ? `${words.removed} ${removed}` : '',
    },
  };
}
