import { isPoor, type NewReview, starCount } from '@aplomb/domain/reviews/review';
import { dotted } from '@aplomb/domain/text/dotted';
import { both, inEachLanguage } from '@aplomb/domain/text/localized';
import type { Tenant } from '../../db/tenant';
import { recordEvent } from '../interventions/events';
import { holdJob } from '../interventions/queries';
import { signal } from '../live/signal';
import { notifyStaff, OFFICE } from '../notifications/staff';

/** False if another submission got there first. */
export async function submitReview(
  tenant: Tenant,
  interventionId: string,
  { rating, comment }: NewReview,
): Promise<boolean> {
  const job = await holdJob(tenant, interventionId);
  const saved = await tenant.db
    .updateTable('reviews')
    .set({ rating, comment, technicianId: job.technicianId, submittedAt: tenant.now })
    .where('interventionId', '=', interventionId)
    .where('submittedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!saved) return false;

  await recordEvent(tenant, job, { type: 'reviewed', facts: { rating }, note: comment });
  await signal(tenant, 'reviews', { office: true });
  if (isPoor(rating)) {
    const stars = starCount(rating);
    await notifyStaff(tenant, OFFICE, {
      template: 'poor_review',
      title: both(`A customer gave ${stars.en}`, `Un client a donné ${stars.fr}`),
      body: inEachLanguage(() => dotted(job.customerName, job.title, job.number)),
      link: `/history/${job.id}`,
      interventionId,
    });
  }
  return true;
}
