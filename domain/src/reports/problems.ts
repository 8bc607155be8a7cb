import { fieldProblem, Problem } from '../api/problem';
import { both } from '../text/localized';

export const reportProblems = {
  notBuilt: (): Problem =>
    new Problem(
      409,
      'report_not_built',
      both('This report has not been built yet.', 'Ce rapport n’a pas encore été généré.'),
    ),
  noEmail: (): Problem =>
    fieldProblem(
      'no_email',
      'to',
      both(
        'This customer has no email. Enter an address.',
        'Ce client n’a pas d’e-mail. Saisissez une adresse.',
      ),
    ),
};
