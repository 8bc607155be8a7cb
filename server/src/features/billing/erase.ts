import type { Tenant } from '../../db/tenant';
import { enqueue } from '../../queue/task';
import { removeFiles } from '../files/discard';
import { signal } from '../live/signal';
import { orderPdf } from './pdf';
import { saveDocument } from './queries';

/**
 * Drafts and quotes go. Invoices and credit notes keep their numbers and amounts, and get a new PDF.
 * The database commits this only if the same transaction marks the customer as erased.
 */
export async function eraseCustomerDocuments(tenant: Tenant, customerId: string): Promise<void> {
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
    .selectFrom('documents')
    .select('id')
    .where('customerId', '=', customerId)
    .execute();
  for (const { id } of kept) {
    await db.deleteFrom('documentWordings').where('id', '=', id).execute();
    await saveDocument(tenant, id, { pdfKey: await orderPdf(tenant), notificationId: null });
  }
  // A build that was cut short leaves bytes under the key, with no row of `files` to lead to them.
  await enqueue(tenant, removeFiles, { keys: before.flatMap(({ pdfKey }) => pdfKey ?? []) });
  await signal(tenant, 'billing', { office: true });
}
