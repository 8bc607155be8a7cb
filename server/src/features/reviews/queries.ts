import type { Page, Paging } from '@aplomb/domain/api/paging';
import { found } from '@aplomb/domain/api/problem';
import {
  type JobReview,
  type NamedScore,
  ratings,
  type Review,
  type ReviewFilters,
  reviewState,
  type ReviewSummary,
} from '@aplomb/domain/reviews/review';
import { type NotNull, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Tables } from '../../db/tables';
import { allowParallelReads, type Tenant } from '../../db/tenant';
import { readJob } from '../interventions/queries';
import type { ReviewColumns } from './tables';

const MAX_SCORES = 50;

type Given = SelectQueryBuilder<Tables & { given: Review }, 'given', object>;

function submitted({ db }: Tenant, filters: ReviewFilters & { interventionId?: string }): Given {
  const given = db
    .selectFrom('reviews')
    .innerJoin('interventions', 'interventions.id', 'reviews.interventionId')
    .innerJoin('customers', 'customers.id', 'interventions.customerId')
    .leftJoin('users', 'users.id', 'reviews.technicianId')
    .select(['reviews.id', 'interventionId', 'reviews.rating', 'comment', 'submittedAt'])
    .select(['number', 'title', 'type', 'customerId', 'reviews.technicianId'])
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

function scoresBy(key: keyof Review, name: keyof Review = key): RawBuilder<NamedScore[]> {
  return sql`(
    select coalesce(json_agg(score), '[]') from (
      select ${sql.ref(key)} as key, ${sql.ref(name)} as name, count(*), avg(rating)::float as average
      from rated where ${sql.ref(key)} is not null
      group by 1, 2 order by count desc, name limit ${MAX_SCORES}
    ) as score
  )`;
}

export async function summariseReviews(
  tenant: Tenant,
  filters: ReviewFilters,
): Promise<ReviewSummary> {
  await allowParallelReads(tenant);
  const rated = submitted(tenant, filters).select([
    'rating',
    'type',
    'technicianId',
    'technicianName',
    'customerId',
    'customerName',
  ]);
  const tally = ratings.map((rating) => sql`count(*) filter (where rating = ${rating})`);
  const { rows } = await sql<ReviewSummary>`
    with rated as materialized (${rated})
    select count(*), avg(rating)::float as average, json_build_array(${sql.join(tally)}) as by_rating,
      ${scoresBy('technicianId', 'technicianName')} as by_technician,
      ${scoresBy('customerId', 'customerName')} as by_customer,
      ${scoresBy('type')} as by_trade
    from rated`.execute(tenant.db);
  return found(rows[0]);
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
