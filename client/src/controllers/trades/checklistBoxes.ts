import type { ChecklistTemplate, ItemKind, Question } from '@aplomb/domain/checklists/template';
import { asTyped, readDecimal } from '@aplomb/domain/text/decimal';
import type { Localized } from '@aplomb/domain/text/localized';
import { eitherLanguage } from '@aplomb/domain/trades/wording';
import { currentLanguage } from '@/i18n';
import { withCodes, wordingBoxes } from './wordingBoxes';

type Bound = 'min' | 'max' | 'dangerBelow' | 'dangerFrom';

/** An item with every box of every kind, so that changing its kind loses nothing typed. */
interface ItemBoxes {
  code: string;
  kind: ItemKind;
  labels: Localized;
  optional: boolean;
  unit: string;
  limits: Record<Bound, string> & { maxExcluded: boolean };
  options: { code: string; labels: Localized; fails: boolean }[];
  dangerAdvice: Localized;
}

export type ChecklistBoxes = Omit<ChecklistTemplate, 'items'> & { items: ItemBoxes[] };

function eachBound<Value>(valueOf: (bound: Bound) => Value): Record<Bound, Value> {
  return {
    min: valueOf('min'),
    max: valueOf('max'),
    dangerBelow: valueOf('dangerBelow'),
    dangerFrom: valueOf('dangerFrom'),
  };
}

export function itemBoxes({
  code = '',
  kind = 'check',
  labels,
  optional = false,
  unit = '',
  limits,
  options = [],
  dangerAdvice,
}: Partial<Question> = {}): ItemBoxes {
  return {
    code,
    kind,
    optional,
    unit,
    labels: wordingBoxes(labels),
    limits: {
      ...eachBound((bound) => asTyped(limits?.[bound], currentLanguage())),
      maxExcluded: limits?.maxExcluded ?? false,
    },
    options: options.map((option) => ({
      code: option.code,
      labels: wordingBoxes(option.labels),
      fails: option.fails ?? false,
    })),
    dangerAdvice: wordingBoxes(dangerAdvice),
  };
}

export function checklistBoxes(trade: string, template?: ChecklistTemplate): ChecklistBoxes {
  return {
    referenceCode: '',
    version: 1,
    trade,
    showsMeterNumber: false,
    archived: false,
    ...template,
    names: wordingBoxes(template?.names),
    notice: wordingBoxes(template?.notice),
    items: template?.items.map(itemBoxes) ?? [itemBoxes()],
  };
}

type TypedItem = Omit<Question, 'limits'> & Partial<Pick<ItemBoxes, 'limits'>>;

/** Each item with a code, and with only the boxes that its kind uses. */
export function typedItems(items: ItemBoxes[]): TypedItem[] {
  return withCodes(items, ({ labels }) => labels).map(({ unit, limits, options, ...item }) => ({
    ...item,
    ...(item.kind === 'reading' && { unit, limits }),
    ...(item.kind === 'choice' && { options: withCodes(options, ({ labels }) => labels) }),
  }));
}

/** The checklist as far as it has been typed, for the preview. A limit that is no number is left out. */
export function templateSoFar(boxes: ChecklistBoxes): ChecklistTemplate {
  const items = typedItems(boxes.items).map(({ limits, options, ...item }, index) => ({
    ...item,
    code: `${index} ${item.kind}`,
    labels: eitherLanguage(item.labels),
    dangerAdvice: eitherLanguage(item.dangerAdvice ?? {}),
    options: options?.map((option) => ({ ...option, labels: eitherLanguage(option.labels) })),
    limits: limits && {
      ...limits,
      ...eachBound((bound) => readDecimal(limits[bound])?.toNumber()),
    },
  }));
  return {
    ...boxes,
    names: eitherLanguage(boxes.names),
    notice: eitherLanguage(boxes.notice),
    items,
  };
}
