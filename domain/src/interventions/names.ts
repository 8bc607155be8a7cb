import { both, type Localized } from '../text/localized';
import type { Outcome, Priority, Status } from './intervention';

export const statusNames: Record<Status, Localized> = {
  draft: both('Draft', 'Brouillon'),
  scheduled: both('Scheduled', 'Planifiée'),
  en_route: both('En route', 'En route'),
  in_progress: both('In progress', 'En cours'),
  completed: both('Completed', 'Terminée'),
  postponed: both('Postponed', 'Reportée'),
  cancelled: both('Cancelled', 'Annulée'),
};

export const outcomeNames: Record<Outcome, Localized> = {
  resolved: both('Resolved', 'Résolu'),
  temporary_fix: both('Temporary fix', 'Réparation provisoire'),
  part_needed: both('Part needed', 'Pièce à commander'),
  quote_needed: both('Quote needed', 'Devis à établir'),
};

export const priorityNames: Record<Priority, Localized> = {
  normal: both('Normal', 'Normale'),
  emergency: both('Emergency', 'Urgence'),
};
