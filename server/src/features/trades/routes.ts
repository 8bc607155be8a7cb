import { tradeEndpoints } from '@aplomb/domain/trades/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { createJobType, createTrade, updateJobType, updateTrade } from './edit';
import { draftFollowUp } from './followUp';
import { listTrades } from './list';

export const trades: Feature = {
  routes: [
    route(tradeEndpoints.list, listTrades),
    route(tradeEndpoints.create, createTrade),
    route(tradeEndpoints.update, updateTrade),
    route(tradeEndpoints.createJobType, createJobType),
    route(tradeEndpoints.updateJobType, updateJobType),
  ],
  listeners: [draftFollowUp],
};
