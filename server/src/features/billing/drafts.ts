import { problems } from '@aplomb/domain/api/problem';
import type {
  BillingDocument,
  DocumentChanges,
  DocumentKind,
  NewDocument,
} from '@aplomb/domain/billing/document';
import { checkLines } from '@aplomb/domain/billing/lines';
import { billingProblems } from '@aplomb/domain/billing/problems';
import { toAmount, totalsOf } from '@aplomb/domain/billing/totals';
import type { Insertable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Tenant } from '../../db/tenant';
import { holdCustomer } from '../customers/queries';
import { holdJob } from '../interventions/queries';
import { signal } from '../live/signal';
import { standingDocuments } from './jobLink';
import { holdDocument, readDocument, saveDocument } from './queries';
import { readTerms } from './terms';

type Draft = Omit<NewDocument, 'kind'> & { kind: DocumentKind; sourceId?: string | null };

function figuresOf(draft: Draft): Insertable<Tables['documents']> {
  const { kind, customerId, interventionId, sourceId, reverseCharge, serviceOn, lines } = draft;
  const amounts = lines.map(({ qty, unit = 'piece', unitPrice, vatRate }) => ({
    qty,
    unit,
    unitPrice: toAmount(unitPrice),
    vatRate,
  }));
  return {
    kind,
    customerId,
    interventionId,
    sourceId,
    reverseCharge,
    serviceOn,
    dueOn: kind === 'invoice' ? draft.dueOn : null,
    validUntil: kind === 'quote' ? draft.validUntil : null,
    amounts: JSON.stringify(amounts),
    ...totalsOf(amounts),
  };
}

function wordingOf({
  customerId,
  title,
  notes,
  place,
  orderReference,
  lines,
}: Draft): Insertable<Tables['documentWordings']> {
  return {
    customerId,
    title,
    notes,
    place,
    orderReference,
    descriptions: lines.map(({ desc }) => desc),
  };
}

/** Checked at each save and again at issue, since the job or the terms may have changed. */
export async function checkDraft(tenant: Tenant, draft: Draft): Promise<void> {
  await holdCustomer(tenant, draft.customerId);
  const { vatExempt } = await readTerms(tenant);
  checkLines(draft.lines, { chargesVat: !vatExempt && !draft.reverseCharge });
  if (!draft.interventionId) return;

  const job = await holdJob(tenant, draft.interventionId);
  if (job.customerId !== draft.customerId) throw billingProblems.foreignJob();
  const others = (await standingDocuments(tenant, job.id)).filter(({ id }) => id !== draft.id);
  const isQuoted = others.some(({ kind, status }) => kind === 'quote' && status !== 'draft');
  const isInvoiced = others.some(({ kind }) => kind === 'invoice');
  if (draft.kind === 'invoice' && isQuoted && isInvoiced) throw billingProblems.alreadyInvoiced();
}

export async function insertDraft(tenant: Tenant, draft: Draft): Promise<BillingDocument> {
  const { db } = tenant;
  const { id } = await db
    .insertInto('documents')
    .values({ id: draft.id, ...figuresOf(draft) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('documentWordings')
    .values({ id, ...wordingOf(draft) })
    .execute();
  await signal(tenant, 'billing', { office: true });
  return readDocument(tenant, { id });
}

export async function createDraft(tenant: Tenant, draft: Draft): Promise<BillingDocument> {
  await checkDraft(tenant, draft);
  return insertDraft(tenant, draft);
}

async function holdDraft(tenant: Tenant, id: string): Promise<BillingDocument> {
  const document = await holdDocument(tenant, id);
  if (document.status !== 'draft') throw billingProblems.issued();
  return document;
}

export async function updateDraft(
  tenant: Tenant,
  { id, version, ...changes }: DocumentChanges,
): Promise<BillingDocument> {
  const before = await holdDraft(tenant, id);
  if (version !== undefined && version !== before.version) throw problems.staleVersion();
  const draft = { ...before, ...changes };
  const leavesQuote =
    draft.customerId !== before.customerId || draft.interventionId !== before.interventionId;
  if (before.sourceId && leavesQuote) throw billingProblems.tiedToQuote();
  await checkDraft(tenant, draft);
  await tenant.db
    .updateTable('documentWordings')
    .set(wordingOf(draft))
    .where('id', '=', id)
    .execute();
  return saveDocument(tenant, id, figuresOf(draft));
}

export async function removeDraft(
  tenant: Tenant,
  { id }: { id: string },
): Promise<Record<string, never>> {
  await holdDraft(tenant, id);
  await tenant.db.deleteFrom('documents').where('id', '=', id).execute();
  await signal(tenant, 'billing', { office: true });
  return {};
}
