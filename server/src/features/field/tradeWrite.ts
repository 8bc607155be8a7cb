import type { TradeWrite } from '@aplomb/domain/trades/writes';
import type { Acting } from '../../db/tenant';
import { answerChecklist } from '../checklists/answer';
import { closeDefectOnJob } from '../equipment/defects';
import { saveEquipmentOnJob, setEquipmentLink } from '../equipment/onJob';
import { removeMaterial, saveMaterial, setLabour } from '../materials/lines';

export function performTradeWrite(
  acting: Acting,
  { kind, input }: TradeWrite,
  at: string,
): Promise<unknown> {
  switch (kind) {
    case 'saveChecklist':
      return answerChecklist(acting, { ...input, at });
    case 'saveMaterial':
      return saveMaterial(acting, { ...input, at });
    case 'removeMaterial':
      return removeMaterial(acting, { ...input, at });
    case 'setLabour':
      return setLabour(acting, { ...input, at });
    case 'saveEquipment':
      return saveEquipmentOnJob(acting, { ...input, at });
    case 'linkEquipment':
      return setEquipmentLink(acting, { ...input, at });
    case 'closeDefect':
      return closeDefectOnJob(acting, { ...input, at });
  }
}
