import { kindNames } from '@aplomb/domain/billing/names';
import { netOf, totalsByRate } from '@aplomb/domain/billing/totals';
import { unitNames } from '@aplomb/domain/materials/priceList';
import type { Localized } from '@aplomb/domain/text/localized';
import { type Formats, formatsFor } from '@aplomb/domain/time/formats';
import type { Printout } from '../../pdf/renderer';
import type { Shelf } from '../files/storage';
import { loadPictures } from '../letterhead/stationery';
import type { Edition } from './edition';
import { words } from './words';

function factsOf(
  { document, imprint }: Edition,
  { longDate }: Formats,
): { label: string; value: string }[] {
  const dates = (['issuedAt', 'serviceOn', 'dueOn', 'validUntil'] as const).map(
    (name): [Localized, string | null] => {
      const date = document[name];
      return [words[name], date && longDate(date)];
    },
  );
  const references: [Localized, string | null][] = [
    [document.kind === 'credit_note' ? words.cancels : words.quote, imprint.sourceNumber],
    [words.job, imprint.jobNumber],
    [words.orderReference, document.orderReference],
  ];
  return [...dates, ...references].flatMap(([label, value]) =>
    value ? { label: label[imprint.language], value } : [],
  );
}

export async function printoutOf(shelf: Shelf, edition: Edition): Promise<Printout> {
  const { document, imprint, buyerName, buyerDetails } = edition;
  const { language } = imprint;
  const formats = formatsFor(language, imprint.zone);
  const { money, number } = formats;
  const percent = (rate: number): string => `${number(rate)}\u00A0%`;
  return {
    template: 'billing',
    issuedAt: document.issuedAt ?? document.createdAt,
    pictures: await loadPictures(shelf, imprint.firm),
    data: {
      ...imprint,
      buyerName,
      buyerDetails,
      words: Object.fromEntries(
        Object.entries(words).map(([name, text]) => [name, text[language]]),
      ),
      kind: document.kind,
      kindName: kindNames[document.kind][language],
      number: document.number ?? words.draft[language],
      title: document.title,
      place: document.place,
      notes: document.notes,
      facts: factsOf(edition, formats),
      lines: document.lines.map((line) => ({
        desc: line.desc,
        quantity: `${number(line.qty)} ${unitNames[line.unit][language]}`,
        unitPrice: money(line.unitPrice),
        vatRate: percent(line.vatRate),
        net: money(netOf(line)),
      })),
      rates: totalsByRate(document.lines).map((rate) => [
        percent(rate.vatRate),
        money(rate.totalExVat),
        money(rate.totalVat),
      ]),
      totalExVat: money(document.totalExVat),
      totalVat: money(document.totalVat),
      totalIncVat: money(document.totalIncVat),
    },
  };
}
