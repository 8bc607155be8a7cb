import { defectEndpoints, equipmentEndpoints } from '@aplomb/domain/equipment/endpoints';
import { wholeList } from '../../db/paging';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { closeDefect, closeDefectOnJob, listDefects } from './defects';
import { createEquipment, equipmentAt, readEquipment, updateEquipment } from './equipment';
import { unlinkOnSiteChange } from './links';
import { saveEquipmentOnJob, setEquipmentLink } from './onJob';

export const equipment: Feature = {
  routes: [
    route(equipmentEndpoints.list, async (acting, { siteId }) =>
      wholeList(await equipmentAt(acting, siteId)),
    ),
    route(equipmentEndpoints.read, readEquipment),
    route(equipmentEndpoints.create, createEquipment),
    route(equipmentEndpoints.update, updateEquipment),
    route(equipmentEndpoints.saveOnJob, saveEquipmentOnJob),
    route(equipmentEndpoints.link, setEquipmentLink),
    route(defectEndpoints.list, listDefects),
    route(defectEndpoints.close, closeDefect),
    route(defectEndpoints.closeOnJob, closeDefectOnJob),
  ],
  listeners: [unlinkOnSiteChange],
};
