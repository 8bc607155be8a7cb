import { both, type Language, type Localized } from '../text/localized';
import { formatsFor } from '../time/formats';
import type { ItemAnswer, Result, Severity } from './checklist';
import type { Standing } from './outcome';
import type { ChecklistTemplate, Question } from './template';

export const resultNames: Record<Result, Localized> = {
  ok: both('OK', 'Conforme'),
  nok: both('Not OK', 'Non conforme'),
  na: both('Not applicable', 'Sans objet'),
};

export const severityNames: Record<Severity, Localized> = {
  minor: both('Fix later', 'À prévoir'),
  major: both('Fix soon', 'À réparer vite'),
  danger: both('Danger', 'Danger'),
};

export const standingNames: Record<Standing, Localized> = {
  unanswered: both('Not filled in', 'Non renseignée'),
  unfinished: both('Unfinished', 'Incomplète'),
  not_applicable: both('Not applicable', 'Sans objet'),
  recorded: both('Recorded', 'Renseignée'),
  compliant: both('Compliant', 'Conforme'),
  non_compliant: both('Non-compliant', 'Non conforme'),
};

const figure = (value: number, language: Language): string =>
  formatsFor(language, 'utc').number(value, 6);

/** “21 mbar”, the chosen option or the text. Empty when the answer has no value. */
export function describeValue(
  { value, unit = '', options }: Question & Pick<ItemAnswer, 'value'>,
  language: Language,
): string {
  if (typeof value === 'number') return `${figure(value, language)} ${unit}`.trim();
  return options?.find(({ code }) => code === value)?.labels[language] ?? value ?? '';
}

function rangeOf(
  { min, max, maxExcluded }: NonNullable<Question['limits']>,
  language: Language,
): string {
  const [low, high] = [min, max].map((bound) => bound != null && figure(bound, language));
  if (low && high) return `${low} – ${maxExcluded ? '< ' : ''}${high}`;
  if (high) return `${maxExcluded ? '<' : '≤'} ${high}`;
  return low ? `≥ ${low}` : '';
}

/** The values that pass: “17 – 25 mbar”, “< 10 ppm”. Empty when there are no limits. */
export function describeLimits({ limits = {}, unit = '' }: Question, language: Language): string {
  const range = rangeOf(
    {
      min: limits.min ?? limits.dangerBelow,
      max: limits.max ?? limits.dangerFrom,
      maxExcluded: limits.max == null || limits.maxExcluded,
    },
    language,
  );
  return range && `${range} ${unit}`.trim();
}

/** The network operator knows a meter's checklist by its reference, so that one shows it. */
export function checklistTitle(
  {
    names,
    referenceCode,
    showsMeterNumber,
  }: Pick<ChecklistTemplate, 'names' | 'referenceCode' | 'showsMeterNumber'>,
  language: Language,
): string {
  return showsMeterNumber ? `${names[language]} · ${referenceCode}` : names[language];
}
