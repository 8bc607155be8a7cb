import { REVIEW_DAYS, reviewState } from '@aplomb/domain/reviews/review';
import { addMinutes, minutesBetween } from '@aplomb/domain/time/calendar';
import { issueToken, revokeKeys } from '../../db/publicKeys';
import type { Tenant } from '../../db/tenant';
import type { EventListener } from '../interventions/events';
import { signal } from '../live/signal';
import { reviewAskedFor } from './queries';

export interface ReviewLink {
  url: string;
  openUntil: string;
}

/** Gives the customer 30 days from now. A job has one review, however many reports it has. */
export async function askForReview({ db, now }: Tenant, interventionId: string): Promise<void> {
  const openUntil = addMinutes(now, REVIEW_DAYS * 24 * 60);
  await db
    .insertInto('reviews')
    .values({ interventionId, openUntil })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'interventionId'])
        .doUpdateSet({ openUntil })
        .where('reviews.submittedAt', 'is', null),
    )
    .execute();
}

/** A new link each time, since only hashes are kept. Null unless the review is open. */
export async function issueReviewLink(
  tenant: Tenant,
  interventionId: string,
): Promise<ReviewLink | null> {
  const asked = await reviewAskedFor(tenant, interventionId);
  if (!asked || reviewState(asked, tenant.now) !== 'open') return null;
  const token = await issueToken(
    tenant,
    'review',
    asked.id,
    minutesBetween(tenant.now, asked.openUntil),
  );
  return {
    url: `${tenant.services.settings.PUBLIC_URL}/review/${token}`,
    openUntil: asked.openUntil,
  };
}

/** A review and its links were the former customer's. The timeline keeps what they said. */
export const withdrawOnNewCustomer: EventListener = async (tenant, job, event) => {
  if (event.type !== 'changed' || !event.facts.fields.includes('customerId')) return;
  const review = await tenant.db
    .deleteFrom('reviews')
    .where('interventionId', '=', job.id)
    .returning('id')
    .executeTakeFirst();
  if (!review) return;
  await revokeKeys(tenant, 'review', review.id);
  await signal(tenant, 'reviews', { office: true });
};
