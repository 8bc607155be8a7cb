import { Decimal } from 'decimal.js';

const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

export interface Priced {
  qty: Decimal.Value;
  unitPrice: Decimal.Value;
  vatRate: number;
}
export interface Totals {
  totalExVat: string;
  totalVat: string;
  totalIncVat: string;
}
export type RateTotals = Totals & { vatRate: number };

export function toAmount(value: Decimal.Value): string {
  // Rounded first, so that a trifle below zero does not become "-0.00".
  return new Exact(value).toDecimalPlaces(2).toFixed(2);
}

export function netOf({ qty, unitPrice }: Priced): string {
  return toAmount(Exact.mul(qty, unitPrice));
}

function vatOf(line: Priced): string {
  return toAmount(Exact.mul(netOf(line), line.vatRate).div(100));
}

/** Each line's net and VAT are rounded, halves away from zero, and then summed. */
export function totalsOf(lines: Priced[]): Totals {
  const net = Exact.sum(0, ...lines.map(netOf));
  const vat = Exact.sum(0, ...lines.map(vatOf));
  return {
    totalExVat: toAmount(net),
    totalVat: toAmount(vat),
    totalIncVat: toAmount(net.plus(vat)),
  };
}

export function totalsByRate(lines: Priced[]): RateTotals[] {
  const rates = [...new Set(lines.map(({ vatRate }) => vatRate))].sort((a, b) => b - a);
  return rates.map((vatRate) => ({
    vatRate,
    ...totalsOf(lines.filter((line) => line.vatRate === vatRate)),
  }));
}
