import type { Download } from '@aplomb/domain/api/endpoint';
import { equipmentName } from '@aplomb/domain/equipment/names';
import { bookletOf, type BookletSubject } from '@aplomb/domain/history/booklet';
import { historyProblems, MAX_BOOKLET_JOBS } from '@aplomb/domain/history/problems';
import type { Selection } from '@aplomb/domain/history/selection';
import { dayOf } from '@aplomb/domain/time/calendar';
import { auditAct } from '../../db/audit';
import type { Acting } from '../../db/tenant';
import type { Visit } from '../../http/route';
import { readCustomer, readSite } from '../customers/queries';
import { readEquipment } from '../equipment/equipment';
import { readBytes } from '../files/storage';
import { loadPictures, readStationery } from '../letterhead/stationery';
import { readCatalogue } from '../trades/catalogue';
import { readVisits } from './visits';

/** Reads whose history is asked for, and audits its export under their name. */
async function auditedSubject(acting: Acting, selection: Selection): Promise<BookletSubject> {
  const { equipmentId } = selection;
  const piece = equipmentId ? await readEquipment(acting, { id: equipmentId }) : null;
  const siteId = piece?.siteId ?? selection.siteId;
  const site = siteId ? await readSite(acting, siteId) : null;
  const customerId = site?.customerId ?? selection.customerId;
  if (!customerId) throw historyProblems.subjectNeeded();
  const customer = await readCustomer(acting, customerId);
  await auditAct(acting, 'export', site ? 'site' : 'customer', site?.id ?? customerId);
  return {
    customer: customer.name,
    site: site?.address,
    equipment: piece ? equipmentName(piece, acting.language) : undefined,
  };
}

export async function exportBooklet(visit: Visit, selection: Selection): Promise<Download> {
  const { data, issuedAt, day } = await visit.transact(async (acting) => {
    const {
      language,
      now,
      company: { timeZone: zone },
    } = acting;
    const subject = await auditedSubject(acting, selection);
    const { items, nextCursor } = await readVisits(acting, selection, { limit: MAX_BOOKLET_JOBS });
    if (nextCursor) throw historyProblems.bookletTooLong();
    const { trades } = await readCatalogue(acting);
    const booklet = bookletOf(items, { subject, selection, trades, language, zone, now });
    return {
      data: { ...booklet, firm: await readStationery(acting, language) },
      issuedAt: now,
      day: dayOf(now, zone),
    };
  });

  const pictures = await loadPictures(visit, data.firm);
  for (const { fileKey } of data.entries.flatMap(({ photos }) => photos))
    pictures[fileKey] = await readBytes(visit, fileKey, 'thumb');
  const body = await visit.services.renderer.pdf({ template: 'history', data, pictures, issuedAt });
  return { body, contentType: 'application/pdf', fileName: `interventions-${day}.pdf` };
}
