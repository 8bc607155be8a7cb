import type { BillingDocument, NewDocument } from '@aplomb/domain/billing/document';
import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { router } from 'expo-router';
import { change, keyOf, queryClient } from '@/api/queries';

/** Stands for the id in the editor's address until the draft is first saved. */
export const UNSAVED = 'new';

/** Spares the document's page a wait, and a glimpse of its former state. */
export function remember(document: BillingDocument): BillingDocument {
  queryClient.setQueryData(keyOf(documentEndpoints.read, { id: document.id }), document);
  return document;
}

export function openDocument({ id }: { id: string }): void {
  router.push(`/billing/${id}`);
}

export function startDocument(kind: NewDocument['kind'], customerId?: string): void {
  router.push({
    pathname: '/billing/[id]',
    params: { id: UNSAVED, kind, ...(customerId && { customerId }) },
  });
}

export async function invoiceJob({ id }: { id: string }): Promise<void> {
  openDocument(remember(await change(documentEndpoints.invoiceJob, { id })));
}
