import type { Severity } from '../checklists/checklist';
import { describeValue, severityNames } from '../checklists/names';
import { earlierDefects } from '../equipment/defect';
import type { JobRecord } from '../interventions/record';
import { dotted } from '../text/dotted';
import type { Localized } from '../text/localized';
import { answerKey, type Voice } from './voice';
import { attentionTitle } from './words';

export interface ReportAlert {
  title: string;
  tone: 'red' | 'alarm';
  points: { label: string; text: string }[];
}

interface Fault {
  labels: Localized;
  comment: string;
  severity: Severity | null;
  reading?: string;
  late?: string;
  openedAt?: string;
}

const isSame = (a: Fault, b: Fault): boolean =>
  a.labels.en === b.labels.en && a.comment === b.comment && a.severity === b.severity;

/** This visit's faults, then those still open. One found again in the same words is told once. */
function faultsOf(job: JobRecord, { language, lateMark }: Voice): Fault[] {
  const faults = job.checklists.flatMap(({ referenceCode, items }) =>
    items
      .filter(({ result }) => result === 'nok')
      .map((item): Fault => ({
        ...item,
        reading: describeValue(item, language),
        late: lateMark(item.answeredAt, answerKey(referenceCode, item.code)),
      })),
  );
  // They come newest first, so the oldest date is the one that stays.
  for (const defect of earlierDefects(job)) {
    const told = faults.find((fault) => isSame(fault, defect));
    if (told) told.openedAt = defect.openedAt;
    else faults.push({ ...defect });
  }
  return faults;
}

/** Dangers first. */
export function alertsOf(job: JobRecord, voice: Voice): ReportAlert[] {
  const { language, words, formats } = voice;
  const faults = faultsOf(job, voice);
  const points = (dangerous: boolean): ReportAlert['points'] =>
    faults
      .filter(({ severity }) => (severity === 'danger') === dangerous)
      .map(({ labels, comment, severity, reading, late, openedAt }) => ({
        label: dotted(
          `${words.failedCheck} ${labels[language]}`,
          reading,
          openedAt && `${words.openSince} ${formats.date(openedAt)}`,
          severity && !dangerous && severityNames[severity][language],
          late,
        ),
        text: comment,
      }));

  const others = points(false);
  const alerts: ReportAlert[] = [
    { title: words.danger, tone: 'alarm', points: points(true) },
    { title: attentionTitle(others.length)[language], tone: 'red', points: others },
  ];
  return alerts.filter((alert) => alert.points.length > 0);
}
