import type { Limits } from '../../checklists/limits';
import type { ChecklistTemplate, Question } from '../../checklists/template';
import type { Repeat } from '../../maintenance/repeat';
import type { PriceItem, Unit } from '../../materials/priceList';
import { both, type Localized } from '../../text/localized';
import { type BuiltInTrade, builtInTradeNames } from '../builtIn';
import { type JobTypeEntry, tradeColors, type TradeEntry, type TradeIconName } from '../trade';

export interface Entries {
  trades: TradeEntry[];
  jobTypes: JobTypeEntry[];
  checklists: ChecklistTemplate[];
  prices: PriceItem[];
}

export const yearly: Repeat = { every: 1, unit: 'years' };

export function check(code: string, en: string, fr: string): Question {
  return { code, kind: 'check', labels: both(en, fr) };
}

export function tick(code: string, en: string, fr: string): Question {
  return { code, kind: 'tick', labels: both(en, fr) };
}

export function note(code: string, en: string, fr: string): Question {
  return { code, kind: 'text', labels: both(en, fr), optional: true };
}

export function reading(
  code: string,
  en: string,
  fr: string,
  unit: string,
  limits: Limits = {},
): Question {
  return { code, kind: 'reading', labels: both(en, fr), unit, limits };
}

type Choices = Record<string, [en: string, fr: string, verdict?: 'fails']>;

export function choice(code: string, en: string, fr: string, choices: Choices): Question {
  const options = Object.entries(choices).map(([option, [inEnglish, inFrench, verdict]]) => ({
    code: option,
    labels: both(inEnglish, inFrench),
    fails: verdict === 'fails',
  }));
  return { code, kind: 'choice', labels: both(en, fr), options };
}

export function part(
  code: string,
  en: string,
  fr: string,
  unitPrice: string,
  unit: Unit = 'piece',
): PriceItem {
  // A reduced rate depends on the building and the customer's statement, so none is assumed.
  return { code, names: both(en, fr), trade: null, unit, unitPrice, vatRate: 20, archived: false };
}

interface JobTypeSheet {
  names: Localized;
  minutes: number;
  checklist: string;
  required?: boolean;
  /** Beyond the trade's own skill. */ skills?: string[];
  parts: string[];
  phrases: Localized[];
  repeat?: Repeat;
}

interface TradeSheet {
  icon: TradeIconName;
  color: keyof typeof tradeColors;
  skills?: Record<string, Localized>;
  /** Carried by every job of the trade. */
  checklist?: string;
  checklists: Record<
    string,
    Pick<ChecklistTemplate, 'names' | 'items'> & Partial<ChecklistTemplate>
  >;
  parts: PriceItem[];
  jobTypes: Record<string, JobTypeSheet>;
}

export function defineTrade(trade: BuiltInTrade, sheet: TradeSheet): Entries {
  const names = builtInTradeNames[trade];
  const skills = Object.entries({ [trade]: names, ...sheet.skills }).map(([code, skill]) => ({
    code,
    names: skill,
  }));
  return {
    trades: [
      {
        code: trade,
        names,
        icon: sheet.icon,
        color: tradeColors[sheet.color],
        skills,
        checklist: sheet.checklist ?? null,
        active: true,
      },
    ],
    jobTypes: Object.entries(sheet.jobTypes).map(([code, job]) => ({
      code,
      trade,
      names: job.names,
      durationMin: job.minutes,
      skills: [trade, ...(job.skills ?? [])],
      checklist: job.checklist,
      checklistRequired: job.required ?? false,
      materials: job.parts,
      phrases: job.phrases,
      repeat: job.repeat ?? null,
      archived: false,
    })),
    checklists: Object.entries(sheet.checklists).map(([referenceCode, checklist]) => ({
      referenceCode,
      version: 1,
      trade,
      notice: both('', ''),
      showsMeterNumber: false,
      archived: false,
      ...checklist,
    })),
    prices: sheet.parts.map((entry) => ({ ...entry, trade })),
  };
}
