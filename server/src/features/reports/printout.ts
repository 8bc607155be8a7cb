import { dotted } from '@aplomb/domain/text/dotted';
import { both } from '@aplomb/domain/text/localized';
import { formatsFor } from '@aplomb/domain/time/formats';
import type { TradeIconName } from '@aplomb/domain/trades/trade';
import { iconDrawing, qrDrawing } from '../../pdf/drawings';
import type { Printout } from '../../pdf/renderer';
import type { Shelf } from '../files/storage';
import { loadPictures } from '../letterhead/stationery';
import type { ReviewLink } from '../reviews/links';
import type { Snapshot } from './snapshot';
import type { StoredReport } from './tables';

export interface Edition extends Pick<StoredReport, 'snapshot' | 'version' | 'code' | 'createdAt'> {
  replaces?: Pick<StoredReport, 'version' | 'code' | 'createdAt'>;
  review: ReviewLink | null;
}

const lucideNames: Partial<Record<TradeIconName, string>> = {
  key: 'key-round',
  window: 'grid-2x2',
  paint: 'paint-roller',
};

export function reportPictures(
  shelf: Shelf,
  { firm, ratios, signature }: Snapshot,
): Promise<Printout['pictures']> {
  return loadPictures(shelf, firm, [
    ...Object.keys(ratios),
    ...(signature ? [signature.fileKey] : []),
  ]);
}

function replacementNotice({ snapshot, version, replaces }: Edition): string {
  if (!replaces) return '';
  const issued = formatsFor(snapshot.language, snapshot.zone).dateTime(replaces.createdAt);
  return both(
    `Version ${version} replaces version ${replaces.version}, issued on ${issued} with the code ${replaces.code}.`,
    `La version ${version} remplace la version ${replaces.version}, émise le ${issued} sous le code ${replaces.code}.`,
  )[snapshot.language];
}

export async function reportPrintout(
  publicUrl: string,
  edition: Edition,
  pictures: Printout['pictures'],
): Promise<Printout> {
  const { snapshot, review, version, code, createdAt } = edition;
  const { number, date, trade, language, zone } = snapshot;
  const [tradeIcon, alert, microphone] = await Promise.all(
    [lucideNames[trade.icon] ?? trade.icon, 'triangle-alert', 'mic'].map(iconDrawing),
  );
  const data = {
    ...snapshot,
    reference: dotted(number, date),
    edition: dotted(number, `Version ${version}`),
    replaces: replacementNotice(edition),
    verifyUrl: `${publicUrl}/verify/${code}`,
    review: review && {
      url: review.url,
      qr: await qrDrawing(review.url),
      until: formatsFor(language, zone).longDate(review.openUntil),
    },
    icons: { trade: tradeIcon, alert, microphone },
  };
  return { template: 'report', data, pictures, issuedAt: createdAt };
}
