import type { Wording } from './wording';

export const messages = {
  title: ['Messages', 'Messages'],
  channel: ['Channel', 'Canal'],
  status: ['Status', 'État'],
  email: ['Email', 'E-mail'],
  sms: ['Text', 'SMS'],
  push: ['Push', 'Notification'],
  queued: ['Waiting', 'En attente'],
  sent: ['Sent', 'Envoyé'],
  failed: ['Failed', 'Échec'],
  retry: ['Retry', 'Réessayer'],
  attempts_one: ['{{count}} attempt: {{reason}}', '{{count}} essai : {{reason}}'],
  attempts_other: ['{{count}} attempts: {{reason}}', '{{count}} essais : {{reason}}'],
  empty: ['No message here', 'Aucun message ici'],
  emptyHint: [
    'Every email, text and push that Aplomb sends is listed, with what became of it.',
    'Chaque e-mail, SMS et notification envoyé par Aplomb figure ici, avec son état.',
  ],
  toCustomers: ['Messages to customers', 'Messages aux clients'],
  howTheyGo: [
    'A customer who agreed to texts gets a text; the others get an email. A booking must stand for two minutes before anything goes.',
    'Un client qui accepte les SMS reçoit un SMS, les autres un e-mail. Rien ne part avant que le rendez-vous soit stable depuis deux minutes.',
  ],
  confirmation: ['Booking confirmed', 'Rendez-vous confirmé'],
  confirmationHint: ['When a job gets its date.', 'Quand une intervention reçoit sa date.'],
  reminder: ['Reminder', 'Rappel'],
  reminderHint: ['At 17:00 the day before.', 'La veille, à 17:00.'],
  change: ['Moved, postponed or cancelled', 'Déplacé, reporté ou annulé'],
  changeHint: [
    'When the date they were given no longer holds.',
    'Quand la date annoncée ne tient plus.',
  ],
  arrival: ['Arrival', 'Arrivée'],
  arrivalHint: [
    'A text, once, as the technician arrives.',
    'Un seul SMS, à l’arrivée du technicien.',
  ],
  on: ['On', 'Activé'],
  off: ['Off', 'Désactivé'],
} as const satisfies Wording;
