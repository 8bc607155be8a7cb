import { kindNames } from '@aplomb/domain/billing/names';
import { both, type Localized } from '@aplomb/domain/text/localized';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { Teller } from './voice';

const icons = { push: Bell, sms: MessageSquare, email: Mail };

/** What each message was about, by its template. */
const subjects: Record<string, Localized> = {
  assignment_new: both('Assignment', 'Affectation'),
  assignment_emergency: both('Emergency call-out', 'Appel en urgence'),
  assignment_moved: both('New time for the technician', 'Nouvel horaire pour le technicien'),
  assignment_withdrawn: both('Withdrawal of the assignment', 'Retrait de l’affectation'),
  assignment_cancelled: both('Cancellation for the technician', 'Annulation pour le technicien'),
  assignment_unseen: both('Reminder of the unseen assignment', 'Relance de l’affectation non vue'),
  visit_confirmed: both('Confirmation of the visit', 'Confirmation de la visite'),
  visit_reminder: both('Reminder of the visit', 'Rappel de la visite'),
  visit_moved: both('New date of the visit', 'Nouvelle date de la visite'),
  visit_postponed: both('Postponement of the visit', 'Report de la visite'),
  visit_cancelled: both('Cancellation of the visit', 'Annulation de la visite'),
  ...kindNames,
  invoice_reminder: both('Payment reminder', 'Relance de paiement'),
  arrival: both('Arrival notice', 'Avis d’arrivée'),
  report: both('Report', 'Rapport'),
  report_failed: both('Alert about the report', 'Alerte sur le rapport'),
  conflict: both('Conflict alert', 'Alerte de conflit'),
  danger: both('Danger alert', 'Alerte de danger'),
  halted: both('Alert that work has stopped', 'Alerte d’arrêt des travaux'),
  postponed_on_site: both('Postponement alert', 'Alerte de report'),
  poor_review: both('Poor review alert', 'Alerte de mauvais avis'),
};

export const message: Teller<'message'> = (
  { facts: { channel, template, status }, note },
  { t, say, phone },
) => ({
  icon: icons[channel],
  fill: status === 'failed' ? 'danger' : undefined,
  text: t(`message_${status}`, {
    subject: say(subjects[template] ?? both('Message', 'Message')),
    channel: t(`by_${channel}`),
  }),
  details: [note && (status === 'sent' && channel === 'sms' ? phone(note) : note)],
});
