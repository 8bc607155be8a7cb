import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { Authorship } from '@aplomb/domain/trades/author';
import type { Acting } from '../../db/tenant';
import { holdJobForCapture } from '../captures/admission';
import { sheetsFromCatalogue } from '../checklists/sheets';
import { deviceTime } from '../interventions/events';
import { type TradeWork, tradeWorkOf } from './jobWork';

/** Holds a job for a write from the field, with what the domain's rules need to apply it. */
export async function beginFieldWrite(
  acting: Acting,
  { interventionId, at }: { interventionId: string; at?: string },
): Promise<{ job: Intervention & TradeWork; by: Authorship }> {
  const job = await holdJobForCapture(acting, interventionId, at);
  const coming = job.arrivedAt ? [] : await sheetsFromCatalogue(acting, job);
  return {
    job: { ...job, ...(await tradeWorkOf(acting, job, coming)) },
    by: { user: acting.user, at: deviceTime(acting, at) },
  };
}
