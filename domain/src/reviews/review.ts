import { z } from 'zod';
import { code, id, out, text } from '../api/fields';
import { says } from '../api/validation';
import { both, type Language, type Localized } from '../text/localized';

export const REVIEW_DAYS = 30;
export const MAX_COMMENT_LENGTH = 2000;
export const ratings = [1, 2, 3, 4, 5];

/** The office is told of these at once. */
export function isPoor(rating: number): boolean {
  return rating <= 2;
}

export function starCount(rating: number): Localized {
  return rating === 1 ? both('1 star', '1 étoile') : both(`${rating} stars`, `${rating} étoiles`);
}

/** Always with one decimal: 4.0. */
export function describeAverage(average: number, language: Language): string {
  return average.toLocaleString(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

export const review = z.object({
  id: out.id,
  interventionId: out.id,
  number: z.string(),
  title: z.string(),
  type: z.string(),
  customerId: out.id,
  customerName: z.string(),
  technicianId: out.id.nullable(),
  technicianName: z.string().nullable(),
  rating: z.number(),
  comment: z.string(),
  submittedAt: out.instant,
});
export type Review = z.infer<typeof review>;

const rating = z.coerce
  .number<number | string>()
  .catch(0)
  .refine(
    (stars) => ratings.includes(stars),
    says(both('Choose from 1 to 5 stars.', 'Choisissez de 1 à 5 étoiles.')),
  );

export const newReview = z.object({
  rating,
  // A browser counts a line break as one character, then sends it as two.
  comment: z
    .string()
    .overwrite((typed) => typed.replaceAll('\r\n', '\n'))
    .pipe(text(MAX_COMMENT_LENGTH)),
});
export type NewReview = z.infer<typeof newReview>;

export const reviewFilters = z
  .object({ customerId: id, technicianId: id, type: code, rating })
  .partial();
export type ReviewFilters = z.infer<typeof reviewFilters>;

const score = z.object({ key: z.string(), count: z.number(), average: z.number() });
const namedScore = score.extend({ name: z.string() });
export type NamedScore = z.infer<typeof namedScore>;

export const reviewSummary = z.object({
  count: z.number(),
  average: z.number().nullable(),
  /** How many gave 1 star, 2 stars, and so on. */
  byRating: z.array(z.number()),
  byTechnician: z.array(namedScore),
  byCustomer: z.array(namedScore),
  byTrade: z.array(score),
});
export type ReviewSummary = z.infer<typeof reviewSummary>;

export const jobReview = z.object({
  review: review.nullable(),
  state: z.enum(['not_asked', 'open', 'expired', 'submitted']),
  openUntil: out.instant.nullable(),
});
export type JobReview = z.infer<typeof jobReview>;

export function reviewState(
  asked: { submittedAt: string | null; openUntil: string } | undefined,
  now: string,
): JobReview['state'] {
  if (!asked) return 'not_asked';
  if (asked.submittedAt) return 'submitted';
  return asked.openUntil > now ? 'open' : 'expired';
}

declare module '../interventions/events' {
  interface EventFacts {
    reviewed: { rating: number };
  }
}
