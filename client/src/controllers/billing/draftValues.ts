import { type Line, type ListedDocument, typedAmounts } from '@aplomb/domain/billing/document';
import type { Priced } from '@aplomb/domain/billing/totals';
import { asTyped } from '@aplomb/domain/text/decimal';
import type { Language } from '@aplomb/domain/text/localized';

export type LineValues = Record<keyof Line, string>;

export interface DraftValues extends Pick<
  ListedDocument,
  | 'kind'
  | 'title'
  | 'notes'
  | 'place'
  | 'orderReference'
  | 'reverseCharge'
  | 'serviceOn'
  | 'dueOn'
  | 'validUntil'
> {
  customerId: string | null;
  lines: LineValues[];
}

/** A saved draft, or the little that a new one starts from. */
export type DraftSeed = Pick<ListedDocument, 'kind'> & Partial<ListedDocument>;

export function blankLine(vatRate: string): LineValues {
  return { desc: '', qty: '1', unit: 'piece', unitPrice: '', vatRate };
}

export function typedLine(
  { desc, qty, unit, unitPrice, vatRate }: Line,
  language: Language,
): LineValues {
  return {
    desc,
    unit,
    qty: asTyped(qty, language),
    unitPrice: asTyped(unitPrice, language),
    vatRate: asTyped(vatRate, language),
  };
}

export function draftValues(seed: DraftSeed, usualRate: string, language: Language): DraftValues {
  return {
    kind: seed.kind,
    customerId: seed.customerId ?? null,
    title: seed.title ?? '',
    notes: seed.notes ?? '',
    place: seed.place ?? '',
    orderReference: seed.orderReference ?? '',
    reverseCharge: seed.reverseCharge ?? false,
    serviceOn: seed.serviceOn ?? null,
    dueOn: seed.dueOn ?? null,
    validUntil: seed.validUntil ?? null,
    lines: seed.lines?.map((line) => typedLine(line, language)) ?? [blankLine(usualRate)],
  };
}

/** Return on the last line opens another, which is no mistake if it stays empty. */
export function withoutTrailingBlanks(values: DraftValues): DraftValues {
  const last = values.lines.findLastIndex(({ desc, unitPrice }) => desc.trim() || unitPrice.trim());
  return { ...values, lines: values.lines.slice(0, last + 1) };
}

/** Undefined while a figure is half typed. */
export function pricedOf(line: LineValues | undefined): Priced | undefined {
  return typedAmounts.safeParse(line).data;
}
