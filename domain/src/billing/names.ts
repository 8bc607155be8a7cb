import { both, type Localized } from '../text/localized';
import type { DocumentKind, PaymentMethod } from './document';
import type { Standing } from './standing';

export const kindNames: Record<DocumentKind, Localized> = {
  quote: both('Quote', 'Devis'),
  invoice: both('Invoice', 'Facture'),
  credit_note: both('Credit note', 'Avoir'),
};

export const methodNames: Record<PaymentMethod, Localized> = {
  transfer: both('Bank transfer', 'Virement'),
  card: both('Card', 'Carte'),
  cheque: both('Cheque', 'Chèque'),
  cash: both('Cash', 'Espèces'),
  direct_debit: both('Direct debit', 'Prélèvement'),
  other: both('Other', 'Autre'),
};

const standingNames: Record<Standing, [en: string, masculine: string, feminine: string]> = {
  draft: ['Draft', 'Brouillon', 'Brouillon'],
  issued: ['Issued', 'Émis', 'Émise'],
  sent: ['Sent', 'Envoyé', 'Envoyée'],
  accepted: ['Accepted', 'Accepté', 'Acceptée'],
  paid: ['Paid', 'Payé', 'Payée'],
  void: ['Void', 'Annulé', 'Annulée'],
  overdue: ['Overdue', 'En retard', 'En retard'],
  expired: ['Expired', 'Expiré', 'Expirée'],
};

export function standingName(kind: DocumentKind, standing: Standing): Localized {
  const [en, masculine, feminine] = standingNames[standing];
  return both(en, kind === 'invoice' ? feminine : masculine);
}
