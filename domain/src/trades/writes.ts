import type { Received } from '../api/endpoint';
import { withChecklistAnswers } from '../checklists/answering';
import { checklistEndpoints } from '../checklists/endpoints';
import { withDefectClosed, withEquipment, withEquipmentLink } from '../equipment/changes';
import { defectEndpoints, equipmentEndpoints } from '../equipment/endpoints';
import type { JobRecord } from '../interventions/record';
import { withLabour, withMaterial, withoutMaterial } from '../materials/changes';
import { materialEndpoints } from '../materials/endpoints';
import type { Authorship } from './author';

/** Everything that the checklist, materials and equipment panels write, and where it is sent. */
export const tradeWrites = {
  saveChecklist: checklistEndpoints.answer,
  saveMaterial: materialEndpoints.save,
  removeMaterial: materialEndpoints.remove,
  setLabour: materialEndpoints.setLabour,
  saveEquipment: equipmentEndpoints.saveOnJob,
  linkEquipment: equipmentEndpoints.link,
  closeDefect: defectEndpoints.closeOnJob,
};

type Writes = typeof tradeWrites;
export type TradeWrite = {
  [Kind in keyof Writes]: { kind: Kind; input: Received<Writes[Kind]> };
}[keyof Writes];

/** The job as it will stand once the server has the write. It never throws. */
export function applyTradeWrite<Job extends JobRecord>(
  job: Job,
  { kind, input }: TradeWrite,
  by: Authorship,
): Job {
  switch (kind) {
    case 'saveChecklist':
      return { ...job, ...withChecklistAnswers(job, input, by) };
    case 'saveMaterial':
      return { ...job, materials: withMaterial(job, input, by) };
    case 'removeMaterial':
      return { ...job, materials: withoutMaterial(job, input.id, by) };
    case 'setLabour':
      return { ...job, labour: withLabour(job, input.minutes, by) };
    case 'saveEquipment':
      return { ...job, equipment: withEquipment(job, input) };
    case 'linkEquipment':
      return { ...job, equipment: withEquipmentLink(job, input) };
    case 'closeDefect':
      return { ...job, ...withDefectClosed(job, input, by) };
  }
}
