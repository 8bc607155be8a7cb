import type { Endpoint, Sent } from '@aplomb/domain/api/endpoint';
import type {
  BillingDocument,
  billingDocument,
  NewDocument,
} from '@aplomb/domain/billing/document';
import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { router } from 'expo-router';
import type { z } from 'zod';
import { call } from '@/api/http';
import { change, keyOf, queryClient } from '@/api/queries';
import { confirm } from '@/context/feedback';
import { i18n } from '@/i18n';

/** Stands for the id in the editor's address until the draft is first saved. */
export const UNSAVED = 'new';

/** The answer goes straight to the document's page, which spares it a glimpse of its former state. */
export async function changeDocument<E extends Endpoint<z.ZodType, typeof billingDocument>>(
  endpoint: E,
  input: Sent<E>,
): Promise<BillingDocument> {
  const document: BillingDocument = await change(endpoint, input);
  queryClient.setQueryData(keyOf(documentEndpoints.read, { id: document.id }), document);
  return document;
}

export function openDocument({ id }: { id: string }): void {
  router.push(`/billing/${id}`);
}

export function startDocument(
  kind: NewDocument['kind'],
  subject?: { customerId: string } | { jobId: string },
): void {
  router.push({ pathname: '/billing/[id]', params: { id: UNSAVED, kind, ...subject } });
}

export function invoiceJob({ id }: { id: string }): Promise<void> {
  return changeDocument(documentEndpoints.invoiceJob, { id }).then(openDocument);
}

/** False if the person thought better of it. */
export async function deleteDraft(id: string): Promise<boolean> {
  const t = i18n.getFixedT(null, 'billing');
  const agreed = await confirm({
    title: t('deleteTitle'),
    body: t('deleteBody'),
    confirmLabel: t('deleteDraft'),
    destructive: true,
  });
  if (!agreed) return false;
  await call(documentEndpoints.remove, { id });
  // Only the lists: the draft's own page would ask for it again, and be refused.
  await queryClient.invalidateQueries({ queryKey: keyOf(documentEndpoints.list) });
  return true;
}
