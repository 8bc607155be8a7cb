import type { Wording } from './wording';

export const audit = {
  title: ['Audit log', 'Journal d’audit'],
  user: ['User', 'Utilisateur'],
  entity: ['Entity', 'Objet'],
  action: ['Action', 'Action'],
  dates: ['Dates', 'Dates'],
  from: ['From', 'Du'],
  to: ['To', 'Au'],
  when: ['When', 'Quand'],
  automatic: ['Automatic', 'Automatique'],
  values: ['Values', 'Valeurs'],
  noValues: [
    'No values are kept for this event.',
    'Aucune valeur n’est conservée pour cet événement.',
  ],
  blank: ['empty', 'vide'],
  linked: ['set', 'renseigné'],
  readOnly: [
    'The log is read-only: the database refuses to change or delete it.',
    'Le journal est en lecture seule : la base refuse de le modifier ou de l’effacer.',
  ],
} as const satisfies Wording;
