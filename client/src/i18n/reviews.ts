import type { Wording } from './wording';

export const reviews = {
  title: ['Reviews', 'Avis'],
  review: ['Customer’s review', 'Avis du client'],
  count_one: ['{{count}} review', '{{count}} avis'],
  count_other: ['{{count}} reviews', '{{count}} avis'],
  technician: ['Technician', 'Technicien'],
  trade: ['Trade', 'Métier'],
  customer: ['Customer', 'Client'],
  rating: ['Rating', 'Note'],
  averageBy: ['Average by', 'Moyenne par'],
  view: ['View', 'Affichage'],
  averages: ['Averages', 'Moyennes'],
  empty: ['No reviews yet', 'Pas encore d’avis'],
  emptyHint: [
    'Each report invites the customer to leave one.',
    'Chaque rapport invite le client à en laisser un.',
  ],
  clearHint: ['Clear a filter to see more reviews.', 'Retirez un filtre pour voir d’autres avis.'],
  showMore: ['Show more', 'Afficher plus'],
  not_asked: [
    'The customer has not been asked. The invitation goes with the report.',
    'Le client n’a pas été sollicité. L’invitation accompagne le rapport.',
  ],
  open: [
    'No answer yet. The link is open until {{date}}.',
    'Pas encore de réponse. Le lien est valable jusqu’au {{date}}.',
  ],
  expired: [
    'The link expired on {{date}}, unanswered.',
    'Le lien a expiré le {{date}}, sans réponse.',
  ],
  openPage: ['Open the review page', 'Ouvrir la page d’avis'],
} as const satisfies Wording;
