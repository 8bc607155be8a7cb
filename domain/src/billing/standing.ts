import type { DocumentKind, DocumentStatus, ListedDocument } from './document';

export const awaitedStatuses = ['issued', 'sent'] as const;

export type DocumentAction =
  'send' | 'remind' | 'accept' | 'convert' | 'copy' | 'plan' | 'pay' | 'unpay' | 'void';

const liveQuote = [...awaitedStatuses, 'accepted'] as const;
const liveInvoice = [...awaitedStatuses, 'paid'] as const;

const allowedFrom: Record<
  DocumentAction,
  Partial<Record<DocumentKind, readonly DocumentStatus[]>>
> = {
  send: { quote: liveQuote, invoice: liveInvoice, credit_note: awaitedStatuses },
  remind: { invoice: awaitedStatuses },
  accept: { quote: awaitedStatuses },
  convert: { quote: liveQuote },
  copy: { quote: [...liveQuote, 'void'], invoice: [...liveInvoice, 'void'] },
  plan: { quote: liveQuote },
  pay: { invoice: awaitedStatuses },
  unpay: { invoice: ['paid'] },
  void: { quote: liveQuote, invoice: liveInvoice },
};

export function allows(
  { kind, status }: Pick<ListedDocument, 'kind' | 'status'>,
  action: DocumentAction,
): boolean {
  return allowedFrom[action][kind]?.includes(status) ?? false;
}

/** The status, or what the calendar has since made of it. */
export type Standing = DocumentStatus | 'overdue' | 'expired';

export function standingOf(document: ListedDocument, today: string): Standing {
  if (allows(document, 'pay') && (document.dueOn ?? today) < today) return 'overdue';
  if (allows(document, 'accept') && (document.validUntil ?? today) < today) return 'expired';
  return document.status;
}
