import { fieldProblem, Problem } from '../api/problem';
import { both } from '../text/localized';
import type { ListedDocument } from './document';
import { kindNames, standingName } from './names';

export const billingProblems = {
  issued: (): Problem =>
    new Problem(
      409,
      'already_issued',
      both(
        'An issued document cannot be changed. Void it instead.',
        'Un document émis ne peut plus être modifié. Annulez-le.',
      ),
    ),
  notAllowed: ({ kind, status }: Pick<ListedDocument, 'kind' | 'status'>): Problem => {
    if (status === 'draft')
      return new Problem(
        409,
        'not_issued',
        both('Issue this draft first.', 'Émettez d’abord ce brouillon.'),
      );
    const [name, state] = [kindNames[kind], standingName(kind, status)];
    return new Problem(
      409,
      'wrong_document_status',
      both(
        `${name.en}, ${state.en.toLowerCase()}: this action does not apply.`,
        `${name.fr} ${state.fr.toLowerCase()} : cette action ne s’applique pas.`,
      ),
    );
  },
  alreadyInvoiced: (): Problem =>
    new Problem(
      409,
      'already_invoiced',
      both('This work is already on an invoice.', 'Ces travaux figurent déjà sur une facture.'),
    ),
  alreadyPlanned: (): Problem =>
    new Problem(
      409,
      'already_planned',
      both('This quote already has its job.', 'Ce devis a déjà son intervention.'),
    ),
  notOverdue: (): Problem =>
    new Problem(
      409,
      'not_overdue',
      both('This invoice is not overdue.', 'Cette facture n’est pas en retard.'),
    ),
  notCompleted: (): Problem =>
    new Problem(
      409,
      'not_completed',
      both('This job is not completed yet.', 'Cette intervention n’est pas encore terminée.'),
    ),
  foreignJob: (): Problem =>
    fieldProblem(
      'foreign_job',
      'customerId',
      both('The job belongs to another customer.', 'L’intervention concerne un autre client.'),
    ),
  tiedToQuote: (): Problem =>
    fieldProblem(
      'tied_to_quote',
      'customerId',
      both(
        'An invoice made from a quote keeps its customer and its job.',
        'Une facture issue d’un devis garde son client et son intervention.',
      ),
    ),
  negativeTotal: (): Problem =>
    fieldProblem(
      'negative_total',
      'lines',
      both('Discounts take the total below zero.', 'Les remises rendent le total négatif.'),
    ),
  absurdTotal: (): Problem =>
    fieldProblem(
      'total_too_large',
      'lines',
      both(
        'The total is over 100 million. Check the quantities and prices.',
        'Le total dépasse 100 millions. Vérifiez les quantités et les prix.',
      ),
    ),
  vatNotCharged: (index: number): Problem =>
    fieldProblem(
      'vat_not_charged',
      `lines.${index}.vatRate`,
      both('No VAT applies here. Enter 0.', 'La TVA ne s’applique pas ici. Saisissez 0.'),
    ),
  dayPassed: (field: string): Problem =>
    fieldProblem(
      'day_passed',
      field,
      both(
        'This date has passed. Choose today or later.',
        'Cette date est passée. Choisissez aujourd’hui ou plus tard.',
      ),
    ),
  paidInFuture: (): Problem =>
    fieldProblem(
      'paid_in_future',
      'paidOn',
      both(
        'A payment cannot be dated in the future.',
        'Un paiement ne peut pas être daté dans le futur.',
      ),
    ),
};
