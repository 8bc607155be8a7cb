import type { Intervention } from '../interventions/intervention';
import { Decimal } from 'decimal.js';
import type { JobRecord } from '../interventions/record';
import { labourMinutes } from '../materials/material';
import { LABOUR_CODE, type PriceItem, TRAVEL_CODE } from '../materials/priceList';
import type { Language } from '../text/localized';
import { formatDuration } from '../time/formats';
import type { Line, ListedDocument } from './document';
import { billingProblems } from './problems';
import { type Priced, totalsOf } from './totals';

const MAX_TOTAL = 100_000_000;

/** What lines must meet together, beyond each field's own limits. */
export function checkLines(lines: Priced[], { chargesVat }: { chargesVat: boolean }): void {
  const taxed = lines.findIndex(({ vatRate }) => vatRate > 0);
  if (!chargesVat && taxed >= 0) throw billingProblems.vatNotCharged(taxed);
  const { totalExVat, totalIncVat } = totalsOf(lines);
  if (Decimal.min(totalExVat, totalIncVat).lt(0)) throw billingProblems.negativeTotal();
  if (Decimal.max(totalExVat, totalIncVat).gt(MAX_TOTAL)) throw billingProblems.absurdTotal();
}

export function lineFromPrice(
  { names, unit, unitPrice, vatRate }: PriceItem,
  language: Language,
): Line {
  return { desc: names[language], qty: 1, unit, unitPrice, vatRate };
}

/** Labour, travel, then materials. A part that is not on the price list is left at zero. */
export function linesFromJob(
  job: JobRecord,
  prices: Map<string, PriceItem>,
  language: Language,
): Line[] {
  const [hourly, travel] = [prices.get(LABOUR_CODE), prices.get(TRAVEL_CODE)];
  const minutes = labourMinutes(job);
  const lines: Line[] = [];
  if (hourly && minutes > 0) {
    lines.push({
      ...lineFromPrice(hourly, language),
      desc: `${hourly.names[language]} (${formatDuration(minutes)})`,
      qty: Decimal.div(minutes, 60).toDecimalPlaces(2).toNumber(),
    });
  }
  if (travel) lines.push(lineFromPrice(travel, language));
  for (const { code, names, quantity, unit } of job.materials) {
    const listed = prices.get(code ?? '');
    lines.push({
      desc: names[language],
      qty: Number(quantity),
      unit,
      unitPrice: listed?.unit === unit ? listed.unitPrice : '0.00',
      vatRate: (listed ?? hourly)?.vatRate ?? 0,
    });
  }
  return lines;
}

/** What a job's quote or invoice says above its lines. */
export function headingFromJob(
  job: Intervention,
): Pick<ListedDocument, 'customerId' | 'interventionId' | 'title' | 'place' | 'orderReference'> {
  const { id, customerId, title, siteAddress, orderReference } = job;
  return { customerId, interventionId: id, title, place: siteAddress, orderReference };
}
