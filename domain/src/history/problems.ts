import { Problem } from '../api/problem';
import { both } from '../text/localized';

export const MAX_BOOKLET_JOBS = 500;

export const historyProblems = {
  subjectNeeded: (): Problem =>
    new Problem(
      422,
      'subject_needed',
      both('Choose a customer or a site.', 'Choisissez un client ou un site.'),
    ),
  bookletTooLong: (): Problem =>
    new Problem(
      422,
      'too_many_jobs',
      both(
        `A PDF holds ${MAX_BOOKLET_JOBS} interventions at most. Choose a shorter period.`,
        `Un PDF contient ${MAX_BOOKLET_JOBS} interventions au plus. Choisissez une période plus courte.`,
      ),
    ),
  notCompleted: (): Problem =>
    new Problem(
      409,
      'not_completed',
      both(
        'A report is built once the job is completed.',
        'Le rapport est établi une fois l’intervention terminée.',
      ),
    ),
};
