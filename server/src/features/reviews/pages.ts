import { Problem } from '@aplomb/domain/api/problem';
import { validate } from '@aplomb/domain/api/validation';
import { newReview } from '@aplomb/domain/reviews/review';
import express, { type Router } from 'express';
import { z } from 'zod';
import { MAX_JSON_BYTES } from '../../http/errors';
import type { Services } from '../../services/services';
import { readCustomer } from '../customers/queries';
import { readJob } from '../interventions/queries';
import { answerLink, type DrawPage } from '../letterhead/linkedPage';
import { readCatalogue } from '../trades/catalogue';
import { titleIn } from '../trades/jobDefaults';
import { submitReview } from './submit';
import { type Attempt, closedReview, reviewForm, thanks } from './views';

const box = z.string().catch('');
const typedForm = z.object({ rating: box, comment: box });

/** With nothing typed it only reads, so that a mail scanner opening the link does not use it up. */
function reviewPage(typed?: Attempt): DrawPage {
  return async (tenant, link) => {
    const asked = await tenant.db
      .selectFrom('reviews')
      .selectAll()
      .where('id', '=', link.subjectId)
      .executeTakeFirst();
    if (!asked) return null;
    const job = await readJob(tenant, asked.interventionId);
    const customer = await readCustomer(tenant, job.customerId);
    if (customer.deletedAt) return null;

    const { timeZone } = tenant.company;
    const language = customer.language ?? tenant.company.language;
    if (asked.submittedAt) return closedReview(language, 'submitted');
    if (link.expired) return closedReview(language, 'expired');
    const shown = { ...job, title: titleIn(await readCatalogue(tenant), job, language) };
    if (!typed) return reviewForm(language, timeZone, shown);

    try {
      const review = validate(newReview, typed);
      const wasFirst = await submitReview(tenant, job.id, review);
      return wasFirst ? thanks(language, review.rating) : closedReview(language, 'submitted');
    } catch (error) {
      const errors = error instanceof Problem && error.in(language).fields;
      if (!errors) throw error;
      return reviewForm(language, timeZone, shown, { ...typed, errors });
    }
  };
}

export function reviewPages(services: Services): Router {
  const readForm = express.urlencoded({ limit: MAX_JSON_BYTES });
  return express
    .Router()
    .get('/review/:token', ({ params }, response) =>
      answerLink(services, response, ['review', params.token], reviewPage()),
    )
    .post('/review/:token', readForm, ({ params, body }, response) =>
      answerLink(
        services,
        response,
        ['review', params.token],
        reviewPage(typedForm.parse(body ?? {})),
      ),
    );
}
