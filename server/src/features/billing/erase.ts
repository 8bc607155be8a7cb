import { sql } from 'kysely';
import { together } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { removeFiles } from '../files/discard';
import { signal } from '../live/signal';
import { ensurePdfs } from './pdf';

export const replacePdfs: Task<{ customerId: string; oldKeys: string[] }> = {
  name: 'replace_documents',
  run: async (run, { customerId, oldKeys }) => {
    // A build that was cut short leaves bytes under its key, with no row of `files` to lead to them.
    await removeFiles.run(run, { keys: oldKeys });
    await ensurePdfs(run, sql`customer_id = ${customerId}`);
  },
};

/**
 * Drafts and quotes go. Invoices and credit notes keep their numbers and amounts, and get a new PDF.
 * The database commits this only if the same transaction then marks the customer as erased.
 */
export async function eraseCustomerDocuments(tenant: Tenant, customerId: string): Promise<void> {
  const { db } = tenant;
  const theirs = sql<boolean>`customer_id = ${customerId}`;
  const before = await db
    .selectFrom('documents')
    .select('pdfKey')
    .where(theirs)
    .forUpdate()
    .execute();
  if (before.length === 0) return;

  await db
    .deleteFrom('documents')
    .where(theirs)
    .where((eb) => eb.or({ status: 'draft', kind: 'quote' }))
    .execute();
  await together(
    db
      .deleteFrom('documentWordings')
      .where('id', 'in', db.selectFrom('documents').select('id').where(theirs)),
    db
      .updateTable('documents')
      .set({ pdfKey: sql`gen_random_uuid()`, notificationId: null, version: sql`version + 1` })
      .where(theirs),
  ).execute(db);
  const oldKeys = before.flatMap(({ pdfKey }) => pdfKey ?? []);
  await enqueue(tenant, replacePdfs, { customerId, oldKeys });
  await signal(tenant, 'billing', { office: true });
}
