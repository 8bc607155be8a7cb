import { fieldProblem, Problem } from '../api/problem';
import { both } from '../text/localized';

export const presenceProblems = {
  breakOpen: (): Problem =>
    new Problem(
      409,
      'break_open',
      both('A break is already running.', 'Une pause est déjà en cours.'),
    ),
  endsBeforeStart: (): Problem =>
    fieldProblem(
      'ends_before_start',
      'end',
      both('A break cannot end before it starts.', 'Une pause ne peut pas finir avant son début.'),
    ),
  notSharing: (): Problem =>
    new Problem(
      409,
      'location_not_shared',
      both(
        'A position is kept only while a job is under way, and never on a break.',
        'Une position n’est conservée que pendant une intervention, et jamais pendant une pause.',
      ),
    ),
};
