import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { jobReview, review, reviewFilters, reviewSummary } from './review';

export const reviewEndpoints = {
  list: endpoint('get', '/reviews', {
    summary: 'List customers’ reviews, newest first',
    permission: 'manageCustomers',
    input: reviewFilters.extend(paging.shape),
    output: pageOf(review),
    follows: ['reviews'],
  }),
  summary: endpoint('get', '/reviews/summary', {
    summary: 'Average the reviews, overall and by technician, trade and customer',
    permission: 'manageCustomers',
    input: reviewFilters,
    output: reviewSummary,
    follows: ['reviews'],
  }),
  ofJob: endpoint('get', '/interventions/:id/review', {
    summary: 'Read a job’s review, or whether one is awaited',
    permission: 'manageCustomers',
    input: byId,
    output: jobReview,
    follows: ['interventions'],
  }),
  link: endpoint('post', '/interventions/:id/review-link', {
    summary: 'Make another link to a job’s open review',
    permission: 'manageCustomers',
    input: byId,
    output: z.object({ url: z.string() }),
  }),
};
