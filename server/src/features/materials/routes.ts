import { materialEndpoints, priceEndpoints } from '@aplomb/domain/materials/endpoints';
import { isRate } from '@aplomb/domain/materials/priceList';
import { wholeList } from '../../db/paging';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { removeMaterial, saveMaterial, setLabour } from './lines';
import { createPrice, listPrices, updatePrice } from './priceList';

export const materials: Feature = {
  routes: [
    route(priceEndpoints.list, async (acting, input) => wholeList(await listPrices(acting, input))),
    route(priceEndpoints.parts, async (acting) =>
      wholeList((await listPrices(acting)).filter((item) => !isRate(item))),
    ),
    route(priceEndpoints.create, createPrice),
    route(priceEndpoints.update, updatePrice),
    route(materialEndpoints.save, saveMaterial),
    route(materialEndpoints.remove, removeMaterial),
    route(materialEndpoints.setLabour, setLabour),
  ],
};
