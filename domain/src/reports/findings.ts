import {
  type ChecklistItem,
  type InstrumentChoice,
  isOverdue,
  type JobChecklist,
} from '../checklists/checklist';
import { describeLimits, describeValue, resultNames, standingNames } from '../checklists/names';
import { isVerdict, type Standing, standingOf } from '../checklists/outcome';
import type { JobRecord } from '../interventions/record';
import { dotted } from '../text/dotted';
import { answerKey, type Badge, type Voice } from './voice';

export interface ReportChecklist {
  title: string;
  outcome: Badge;
  rows: {
    label: string;
    value: string;
    limits: string;
    comment: string;
    late: string;
    result: Badge | null;
  }[];
  notes: string[];
}

function resultOf(item: ChecklistItem, { language, words }: Voice): Badge | null {
  if (item.result === null) return { label: words.notChecked, tone: 'amber' };
  if (item.severity === 'danger') return { label: words.danger, tone: 'alarm' };
  if (item.result === 'ok' && !isVerdict(item)) return null;
  const tones = { ok: 'green', nok: 'red', na: 'grey' } as const;
  return { label: resultNames[item.result][language], tone: tones[item.result] };
}

function calibrationNote(instrument: InstrumentChoice, { words, formats, day }: Voice): string {
  const { name, serial, lastCalibration, nextCalibration } = instrument;
  const standing = isOverdue(instrument, day) ? words.calibrationOverdue : words.calibrationValid;
  const calibrated = `${words.calibratedOn} ${formats.longDate(lastCalibration)}`;
  return `${words.instrument} ${name} (${serial}), ${calibrated}, ${standing} ${formats.longDate(nextCalibration)}.`;
}

const standingTones: Partial<Record<Standing, Badge['tone']>> = {
  compliant: 'green',
  non_compliant: 'red',
  unfinished: 'amber',
};

function describeChecklist(checklist: JobChecklist, voice: Voice): ReportChecklist {
  const { language } = voice;
  const { names, referenceCode, showsMeterNumber, instrument, notice } = checklist;
  const standing = standingOf(checklist);
  const lateMarkOf = ({ answeredAt, code }: ChecklistItem): string =>
    voice.lateMark(answeredAt, answerKey(referenceCode, code));
  // The network operator knows a meter's checklist by its reference.
  const reference = showsMeterNumber && !names[language].includes(referenceCode) && referenceCode;
  return {
    title: dotted(names[language], reference),
    outcome: { label: standingNames[standing][language], tone: standingTones[standing] ?? 'grey' },
    rows: checklist.items
      .filter((item) => item.result !== null || !item.optional || lateMarkOf(item))
      .map((item) => ({
        label: item.labels[language],
        value: describeValue(item, language),
        limits: item.value === null ? '' : describeLimits(item, language),
        comment: item.comment,
        late: lateMarkOf(item),
        result: resultOf(item, voice),
      })),
    notes: [instrument ? calibrationNote(instrument, voice) : '', notice[language]].filter(Boolean),
  };
}

export function checklistsOf({ checklists }: JobRecord, voice: Voice): ReportChecklist[] {
  return checklists.flatMap((checklist) => {
    const described = describeChecklist(checklist, voice);
    const emptiedLate = described.rows.some(({ late }) => late);
    return standingOf(checklist) !== 'unanswered' || emptiedLate ? described : [];
  });
}
