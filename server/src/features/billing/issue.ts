import { problems } from '@aplomb/domain/api/problem';
import { type BillingDocument, numberPrefixes } from '@aplomb/domain/billing/document';
import { billingProblems } from '@aplomb/domain/billing/problems';
import { dayOf } from '@aplomb/domain/time/calendar';
import { nextNumber } from '../../db/numbering';
import type { Tenant } from '../../db/tenant';
import { checkDraft } from './drafts';
import { type Edition, editionToday } from './edition';
import { tellJob } from './jobLink';
import { orderPdf } from './pdf';
import { holdDocument, saveDocument } from './queries';

/** A second press finds the document issued, and changes nothing. */
export async function issueDocument(
  tenant: Tenant,
  { id, version }: { id: string; version?: number },
): Promise<BillingDocument> {
  const draft = await holdDocument(tenant, id);
  if (draft.status === 'void') throw billingProblems.notAllowed(draft);
  if (draft.status !== 'draft') return draft;
  if (version !== undefined && version !== draft.version) throw problems.staleVersion();
  await checkDraft(tenant, draft);
  const today = dayOf(tenant.now, tenant.company.timeZone);
  const passed = (['dueOn', 'validUntil'] as const).find(
    (field) => (draft[field] ?? today) < today,
  );
  if (passed) throw billingProblems.dayPassed(passed);
  return seal(tenant, await editionToday(tenant, draft));
}

/** Fixes a held draft's words, numbers it and orders its PDF. */
export async function seal(
  tenant: Tenant,
  { document, imprint, buyerName, buyerDetails }: Edition,
): Promise<BillingDocument> {
  const { id, kind, issuedAt, serviceOn, dueOn, validUntil } = document;
  await tenant.db
    .updateTable('documentWordings')
    .set({ buyerName, buyerDetails })
    .where('id', '=', id)
    .execute();
  const issued = await saveDocument(tenant, id, {
    status: 'issued',
    pdfKey: await orderPdf(tenant),
    number: await nextNumber(tenant, numberPrefixes[kind]),
    imprint: JSON.stringify(imprint),
    issuedAt,
    serviceOn,
    dueOn,
    validUntil,
  });
  await tellJob(tenant, issued, 'issued');
  return issued;
}
