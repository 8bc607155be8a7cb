import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { Authorship } from '@aplomb/domain/trades/author';
import type { Acting } from '../../db/tenant';
import { holdJobForCapture, type Visited } from '../captures/admission';
import { deviceTime } from '../interventions/events';
import { type TradeWork, tradeWorkOf } from './jobWork';

/** Holds a job for a write from the field, with what the domain's rules need to apply it. */
export async function beginFieldWrite(
  acting: Acting,
  { interventionId, at }: { interventionId: string; at?: string },
): Promise<{ job: Intervention & TradeWork; visited: Visited; by: Authorship }> {
  const { job, visited } = await holdJobForCapture(acting, interventionId, at);
  const workOf = await tradeWorkOf(acting, [job]);
  return {
    job: { ...job, ...workOf(job) },
    visited,
    by: { user: acting.user, at: deviceTime(acting, at) },
  };
}
