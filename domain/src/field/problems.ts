import { Problem } from '../api/problem';
import { both } from '../text/localized';

export const fieldProblems = {
  awaitingReview: (): Problem =>
    new Problem(
      409,
      'awaiting_review',
      both(
        'This job’s customer or site changed after work had begun. The office must review it first.',
        'Le client ou le site a changé après le début du travail. Le bureau doit d’abord vérifier.',
      ),
    ),
  deviceFull: (): Problem =>
    new Problem(
      507,
      'device_full',
      both(
        'Not saved: this device has no room left. Free some space, then try again.',
        'Non enregistré : cet appareil n’a plus de place. Libérez de l’espace, puis réessayez.',
      ),
    ),
  fileGone: (): Problem =>
    new Problem(
      422,
      'file_gone',
      both('This file is no longer on the device.', 'Ce fichier n’est plus sur l’appareil.'),
    ),
  tooLargeForProxy: (): Problem =>
    new Problem(
      413,
      'too_large',
      both('The server finds this file too large.', 'Le serveur juge ce fichier trop volumineux.'),
    ),
};
