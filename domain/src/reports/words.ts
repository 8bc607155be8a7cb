import { both, type Language, type Localized } from '../text/localized';

const words = {
  report: both('Intervention report', 'Rapport d’intervention'),
  customer: both('Customer', 'Client'),
  site: both('Site', 'Lieu'),
  technician: both('Technician', 'Technicien'),
  equipment: both('Equipment', 'Équipement'),
  serial: both('Serial no.', 'N° de série'),
  order: both('Order reference', 'Référence de commande'),
  meter: both('Gas meter', 'Compteur gaz'),
  welding: both('Welding qualification', 'Qualification de soudage'),
  validUntil: both('Valid until', 'Valable jusqu’au'),
  noQualification: both('None valid on this date', 'Aucune valide à cette date'),
  planned: both('Planned', 'Prévue'),
  enRoute: both('En route', 'En route'),
  arrived: both('Arrived', 'Arrivée'),
  completed: both('Completed', 'Terminée'),
  onSite: both('On site', 'Sur place'),
  labour: both('Labour', 'Main-d’œuvre'),
  danger: both('Danger', 'Danger'),
  failedCheck: both('Failed check:', 'Contrôle non conforme :'),
  openSince: both('open since', 'en attente depuis le'),
  asked: both('What was asked', 'Votre demande'),
  done: both('What was done', 'Travaux réalisés'),
  defectClosed: both('Earlier defect put right', 'Anomalie antérieure levée'),
  dictated: both('Dictated on site at', 'Dicté sur place à'),
  recorded: both('Voice recording made at', 'Enregistrement vocal réalisé à'),
  photos: both('Photos', 'Photos'),
  before: both('Before', 'Avant'),
  after: both('After', 'Après'),
  notChecked: both('Not checked', 'Non contrôlé'),
  instrument: both('Measured with', 'Mesuré avec'),
  calibratedOn: both('calibrated on', 'étalonnage du'),
  calibrationValid: both('valid until', 'valable jusqu’au'),
  calibrationOverdue: both('overdue since', 'expiré depuis le'),
  materials: both('Materials used', 'Fournitures utilisées'),
  signature: both('Customer’s signature', 'Signature du client'),
  added: both('Added after the signature', 'Ajouté après la signature'),
  changed: both('Changed after the signature', 'Modifié après la signature'),
  removed: both('Items removed after the signature:', 'Éléments retirés après la signature :'),
  reviewTitle: both('How did we do?', 'Votre avis compte'),
  scan: both('Scan, or', 'Scannez ou'),
  review: both('leave a review', 'laissez un avis'),
  openUntil: both('Open until', 'Jusqu’au'),
  verify: both('Verify at', 'Vérifier sur'),
};

export type ReportWords = Record<keyof typeof words, string>;

export function reportWords(language: Language): ReportWords {
  const chosen = Object.entries(words).map(([name, text]) => [name, text[language]]);
  return Object.fromEntries(chosen) as ReportWords;
}

export function attentionTitle(points: number): Localized {
  return points === 1
    ? both('1 point needs your attention', '1 point demande votre attention')
    : both(`${points} points need your attention`, `${points} points demandent votre attention`);
}
