import { Problem } from '../api/problem';
import { both } from '../text/localized';

export const reviewProblems = {
  closed: (): Problem =>
    new Problem(
      409,
      'review_closed',
      both('This job is not open to a review.', 'Cette intervention n’attend pas d’avis.'),
    ),
};
