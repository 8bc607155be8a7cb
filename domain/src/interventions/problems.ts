import { fieldProblem, Problem } from '../api/problem';
import { both, inEachLanguage } from '../text/localized';
import { MAX_PHOTOS } from './captures';
import type { MissingItem } from './completion';
import type { Status } from './intervention';
import { statusNames } from './names';

export const jobProblems = {
  impossibleMove: (from: Status, to: Status): Problem =>
    new Problem(
      409,
      'impossible_status',
      both(
        `A job cannot go from “${statusNames[from].en}” to “${statusNames[to].en}”.`,
        `Une intervention ne peut pas passer de « ${statusNames[from].fr} » à « ${statusNames[to].fr} ».`,
      ),
    ),
  statusNotEditable: (): Problem =>
    fieldProblem(
      'status_not_editable',
      'status',
      both(
        'Change the status with POST /interventions/:id/status.',
        'Changez le statut avec POST /interventions/:id/status.',
      ),
    ),
  closed: (status: Status): Problem =>
    new Problem(
      409,
      'job_closed',
      both(
        `This job is ${statusNames[status].en.toLowerCase()} and can no longer be changed.`,
        `Cette intervention est ${statusNames[status].fr.toLowerCase()} et ne peut plus être modifiée.`,
      ),
    ),
  incomplete: (missing: MissingItem[]): Problem => {
    const list = inEachLanguage((language) => missing.map(({ name }) => name[language]).join(', '));
    return new Problem(
      422,
      'incomplete',
      both(`Still needed: ${list.en}`, `Il manque : ${list.fr}`),
    );
  },
  reasonNeeded: (): Problem =>
    fieldProblem(
      'reason_needed',
      'postponeReason',
      both('Give the reason for postponing.', 'Indiquez le motif du report.'),
    ),
  notPlanned: (): Problem =>
    new Problem(
      422,
      'not_planned',
      both(
        'This job needs a technician and a planned start.',
        'Il faut un technicien et une date à cette intervention.',
      ),
    ),
  foreignSite: (): Problem =>
    fieldProblem(
      'foreign_site',
      'siteId',
      both('This site belongs to another customer.', 'Ce site appartient à un autre client.'),
    ),
  tooManyPhotos: (): Problem =>
    new Problem(
      422,
      'too_many_photos',
      both(
        `A job holds at most ${MAX_PHOTOS} photos.`,
        `Une intervention contient au plus ${MAX_PHOTOS} photos.`,
      ),
    ),
};
