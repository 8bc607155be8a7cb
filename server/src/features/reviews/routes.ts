import { reviewEndpoints } from '@aplomb/domain/reviews/endpoints';
import { reviewProblems } from '@aplomb/domain/reviews/problems';
import { route, slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { holdJob } from '../interventions/queries';
import { issueReviewLink, withdrawOnNewCustomer } from './links';
import { reviewPages } from './pages';
import { listReviews, readJobReview, summariseReviews } from './queries';

export const reviews: Feature = {
  routes: [
    route(reviewEndpoints.list, listReviews),
    route(reviewEndpoints.summary, summariseReviews),
    route(reviewEndpoints.ofJob, readJobReview),
    // Not `commit`, whose stored reply would keep the link itself.
    slowRoute(reviewEndpoints.link, (visit, { id }) =>
      visit.transact(async (acting) => {
        const link = await issueReviewLink(acting, (await holdJob(acting, id)).id);
        if (!link) throw reviewProblems.closed();
        return link;
      }),
    ),
  ],
  pages: reviewPages,
  listeners: [withdrawOnNewCustomer],
};
