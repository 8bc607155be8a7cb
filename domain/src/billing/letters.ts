import { both, type Localized } from '../text/localized';
import { formatsFor } from '../time/formats';
import type { BillingDocument, DocumentKind } from './document';

export type Mailing = 'send' | 'remind';

/** The email's message in the customer's language, before the office edits it. */
export function usualMessage(document: BillingDocument, mailing: Mailing, zone: string): string {
  const { kind, number, language, status, dueOn, validUntil, createdAt } = document;
  const formats = formatsFor(language, zone);
  const total = formats.money(document.totalIncVat);
  const lastDay = formats.longDate(dueOn ?? validUntil ?? createdAt);
  const payment =
    status === 'paid'
      ? both('It has been paid, thank you.', 'Elle est réglée, et nous vous en remercions.')
      : both(`It is due by ${lastDay}.`, `Elle est à régler au plus tard le ${lastDay}.`);
  const bodies: Record<DocumentKind | 'remind', Localized> = {
    quote: both(
      `Our quote ${number} for ${total} is attached. It is valid until ${lastDay}. To accept it, send it back signed.`,
      `Vous trouverez ci-joint notre devis ${number} de ${total}, valable jusqu’au ${lastDay}. Pour l’accepter, retournez-le signé.`,
    ),
    invoice: both(
      `Our invoice ${number} for ${total} is attached. ${payment.en}`,
      `Vous trouverez ci-joint notre facture ${number} de ${total}. ${payment.fr}`,
    ),
    credit_note: both(
      `Our credit note ${number} is attached. It cancels the invoice that it names.`,
      `Vous trouverez ci-joint notre avoir ${number}, qui annule la facture qu’il mentionne.`,
    ),
    remind: both(
      `Our invoice ${number} for ${total} was due on ${lastDay}, and we have not yet received your payment. A copy is attached. If you have just paid it, please ignore this message.`,
      `Sauf erreur de notre part, notre facture ${number} de ${total}, échue le ${lastDay}, reste à régler. Vous en trouverez une copie ci-jointe. Si vous venez de la régler, merci de ne pas tenir compte de ce message.`,
    ),
  };
  const body = bodies[mailing === 'remind' ? mailing : kind];
  return [both('Hello,', 'Bonjour,'), body, both('Kind regards,', 'Cordialement,')]
    .map((paragraph) => paragraph[language])
    .join('\n\n');
}
