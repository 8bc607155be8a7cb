import type { Page, Paging } from '@aplomb/domain/api/paging';
import {
  type JobReview,
  type NamedScore,
  ratings,
  type Review,
  type ReviewFilters,
  reviewState,
  type ReviewSummary,
} from '@aplomb/domain/reviews/review';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Tables } from '../../db/tables';
import type { Tenant } from '../../db/tenant';
import { readJob } from '../interventions/queries';
import type { ReviewColumns } from './tables';

const MAX_SCORES = 50;

type Given = SelectQueryBuilder<Tables & { given: Review }, 'given', object>;

function submitted({ db }: Tenant, filters: ReviewFilters & { interventionId?: string }): Given {
  const given = db
    .selectFrom('reviews')
    .innerJoin('interventions', 'interventions.id', 'reviews.interventionId')
    .innerJoin('customers', 'customers.id', 'interventions.customerId')
    .leftJoin('users', 'users.id', 'interventions.technicianId')
    .select(['reviews.id', 'interventionId', 'reviews.rating', 'comment', 'submittedAt'])
    .select(['number', 'title', 'type', 'customerId', 'technicianId'])
    .select(['customers.name as customerName', 'users.name as technicianName'])
    .where('submittedAt', 'is not', null)
    .$narrowType<{ rating: NotNull; submittedAt: NotNull }>();
  return db.selectFrom(given.as('given')).where((eb) => eb.and(filters));
}

export function listReviews(
  tenant: Tenant,
  { limit, cursor, ...filters }: ReviewFilters & Paging,
): Promise<Page<Review>> {
  return readPage(
    submitted(tenant, filters).selectAll(),
    { limit, cursor },
    ['submittedAt', 'id'],
    'desc',
  );
}

const count = sql<number>`count(*)`.as('count');

function scoresBy(
  reviews: Given,
  key: keyof Review,
  name: keyof Review = key,
): Promise<NamedScore[]> {
  return reviews
    .select([
      sql.ref<string>(key).as('key'),
      sql.ref<string>(name).as('name'),
      count,
      sql<number>`avg(rating)::float`.as('average'),
    ])
    .where(key, 'is not', null)
    .groupBy([key, name])
    .orderBy('count', 'desc')
    .orderBy('name')
    .limit(MAX_SCORES)
    .execute();
}

export async function summariseReviews(
  tenant: Tenant,
  filters: ReviewFilters,
): Promise<ReviewSummary> {
  const reviews = submitted(tenant, filters);
  const tally = await reviews.select(['rating', count]).groupBy('rating').execute();
  const total = tally.reduce((sum, row) => sum + row.count, 0);
  const stars = tally.reduce((sum, row) => sum + row.count * row.rating, 0);
  return {
    count: total,
    average: total > 0 ? stars / total : null,
    byRating: ratings.map((rating) => tally.find((row) => row.rating === rating)?.count ?? 0),
    byTechnician: await scoresBy(reviews, 'technicianId', 'technicianName'),
    byCustomer: await scoresBy(reviews, 'customerId', 'customerName'),
    byTrade: await scoresBy(reviews, 'type'),
  };
}

export function reviewAskedFor(
  { db }: Tenant,
  interventionId: string,
): Promise<ReviewColumns | undefined> {
  return db
    .selectFrom('reviews')
    .selectAll()
    .where('interventionId', '=', interventionId)
    .executeTakeFirst();
}

export async function readJobReview(tenant: Tenant, { id }: { id: string }): Promise<JobReview> {
  const job = await readJob(tenant, id);
  const asked = await reviewAskedFor(tenant, job.id);
  const review = await submitted(tenant, { interventionId: job.id }).selectAll().executeTakeFirst();
  return {
    review: review ?? null,
    state: reviewState(asked, tenant.now),
    openUntil: asked?.openUntil ?? null,
  };
}
