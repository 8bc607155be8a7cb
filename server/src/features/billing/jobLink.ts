import type { BillingStep, ListedDocument } from '@aplomb/domain/billing/document';
import { type RawBuilder, sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { recordEvent } from '../interventions/events';
import { readJob } from '../interventions/queries';

export const awaitsInvoice: RawBuilder<boolean> = sql`status = 'completed' and not invoiced and not no_charge`;

/** A job's documents that are not void, newest first. */
export function standingDocuments(
  { db }: Tenant,
  interventionId: string,
): Promise<Pick<ListedDocument, 'id' | 'kind' | 'status'>[]> {
  return db
    .selectFrom('documents')
    .select(['id', 'kind', 'status'])
    .where('interventionId', '=', interventionId)
    .where('status', '<>', 'void')
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Writes a document's step on its job's timeline, and keeps the job's `invoiced` true. */
export async function tellJob(
  tenant: Tenant,
  document: ListedDocument,
  step: BillingStep,
): Promise<void> {
  const { interventionId, kind, number, totalIncVat } = document;
  if (!interventionId || !number) return;
  const standing = await standingDocuments(tenant, interventionId);
  const invoiced = standing.some((other) => other.kind === 'invoice' && other.status !== 'draft');
  await tenant.db
    .updateTable('interventions')
    .set({ invoiced })
    .where('id', '=', interventionId)
    .where('invoiced', '<>', invoiced)
    .execute();
  await recordEvent(tenant, await readJob(tenant, interventionId), {
    type: 'billing',
    facts: { step, kind, number, totalIncVat },
  });
}
