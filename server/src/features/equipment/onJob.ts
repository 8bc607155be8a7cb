import type { Received } from '@aplomb/domain/api/endpoint';
import { problems } from '@aplomb/domain/api/problem';
import type { equipmentEndpoints } from '@aplomb/domain/equipment/endpoints';
import type { Equipment } from '@aplomb/domain/equipment/equipment';
import { equipmentName } from '@aplomb/domain/equipment/names';
import { dotted } from '@aplomb/domain/text/dotted';
import { checkMayReplace } from '@aplomb/domain/trades/author';
import type { Acting } from '../../db/tenant';
import { holdJobForCapture } from '../captures/admission';
import { recordEvent } from '../interventions/events';
import { createEquipment, readEquipment, updateEquipment } from './equipment';
import { linkEquipment } from './links';

function noteOn({ company }: Acting, piece: Equipment): string {
  return dotted(equipmentName(piece, company.language), piece.serial);
}

export async function saveEquipmentOnJob(
  acting: Acting,
  { interventionId, at, ...details }: Received<typeof equipmentEndpoints.saveOnJob>,
): Promise<Equipment> {
  const { job, visited } = await holdJobForCapture(acting, interventionId, at);
  const known = await acting.db
    .selectFrom('equipment')
    .select(['siteId', 'editedBy'])
    .where('id', '=', details.id)
    .executeTakeFirst();
  if (known && known.siteId !== visited.siteId) throw problems.notFound();
  checkMayReplace(job, acting, known?.editedBy);

  const piece = known
    ? await updateEquipment(acting, details)
    : await createEquipment(acting, { ...details, siteId: visited.siteId });
  await linkEquipment(acting, job.id, piece.id);
  await recordEvent(acting, job, {
    type: 'equipment_changed',
    facts: { change: 'saved' },
    siteId: piece.siteId,
    note: noteOn(acting, piece),
    at,
  });
  return piece;
}

export async function setEquipmentLink(
  acting: Acting,
  { interventionId, id, linked, at }: Received<typeof equipmentEndpoints.link>,
): Promise<Record<string, never>> {
  const { job, visited } = await holdJobForCapture(acting, interventionId, at);
  const piece = await readEquipment(acting, { id });
  if (piece.siteId !== visited.siteId) throw problems.notFound();

  if (linked) await linkEquipment(acting, job.id, id);
  else
    await acting.db
      .deleteFrom('jobEquipment')
      .where('interventionId', '=', job.id)
      .where('equipmentId', '=', id)
      .execute();
  await recordEvent(acting, job, {
    type: 'equipment_changed',
    facts: { change: linked ? 'linked' : 'unlinked' },
    siteId: piece.siteId,
    note: noteOn(acting, piece),
    at,
  });
  return {};
}
