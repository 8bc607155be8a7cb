import {
  blankChecklist,
  type ChecklistItem,
  type JobChecklist,
} from '@aplomb/domain/checklists/checklist';
import { withOutcome } from '@aplomb/domain/checklists/outcome';
import type { Tenant } from '../../db/tenant';
import type { Sheet, StoredAnswer } from './tables';

export interface ChecklistRows {
  sheets: Sheet[];
  answers: StoredAnswer[];
  /** The site's latest reading of each kind, from before this job. */
  readings: { code: string; unit: string; value: number; at: string }[];
}

function filledIn(
  item: ChecklistItem,
  referenceCode: string,
  { answers, readings }: ChecklistRows,
): ChecklistItem {
  const given = answers.filter(
    (answer) => answer.referenceCode === referenceCode && answer.code === item.code,
  );
  const previous = readings.find(
    ({ code, unit }) => item.kind === 'reading' && code === item.code && unit === (item.unit ?? ''),
  );
  return {
    ...item,
    ...given.find(({ counts }) => counts),
    otherAnswers: given.filter(({ counts }) => !counts),
    previous: previous ?? null,
  };
}

export function assembleChecklists(
  tenant: Tenant,
  rows: ChecklistRows,
  coming: Sheet[],
): JobChecklist[] {
  const sheets = new Map([...coming, ...rows.sheets].map((sheet) => [sheet.referenceCode, sheet]));
  return [...sheets.values()].map((sheet) => {
    const blank = blankChecklist(sheet, tenant.language);
    const items = blank.items.map((item) => filledIn(item, sheet.referenceCode, rows));
    return withOutcome({ ...blank, ...sheet, items });
  });
}
