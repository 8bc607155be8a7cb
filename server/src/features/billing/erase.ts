import type { Tenant } from '../../db/tenant';
import { signal } from '../live/signal';
import { orderPdf } from './pdf';

/**
 * Drafts and quotes go. Invoices and credit notes keep their numbers and amounts, and get a new PDF.
 * Returns the old PDFs' keys, for the caller to delete. The database commits this only if the
 * same transaction marks the customer as erased.
 */
export async function eraseCustomerDocuments(
  tenant: Tenant,
  customerId: string,
): Promise<string[]> {
  const { db } = tenant;
  const before = await db
    .selectFrom('documents')
    .select('pdfKey')
    .where('customerId', '=', customerId)
    .forUpdate()
    .execute();
  await db
    .deleteFrom('documents')
    .where('customerId', '=', customerId)
    .where((eb) => eb.or({ status: 'draft', kind: 'quote' }))
    .execute();
  const kept = await db
    .updateTable('documents')
    .set((eb) => ({ pdfKey: null, notificationId: null, version: eb('version', '+', 1) }))
    .where('customerId', '=', customerId)
    .returning('id')
    .execute();
  for (const { id } of kept) {
    await db.deleteFrom('documentWordings').where('id', '=', id).execute();
    await orderPdf(tenant, id);
  }
  await signal(tenant, 'billing', { office: true });
  return before.flatMap(({ pdfKey }) => pdfKey ?? []);
}
