import { found, Problem } from '@aplomb/domain/api/problem';
import type { BillingDocument } from '@aplomb/domain/billing/document';
import { addMinutes } from '@aplomb/domain/time/calendar';
import type { Tenant } from '../../db/tenant';
import { enqueue, type Run, type Task } from '../../queue/task';
import { removeBytes, storeBytes } from '../files/storage';
import type { FileFacts } from '../files/tables';
import { type Edition, printoutOf } from './printout';
import { erasedName, holdDocument, readDocument, saveDocument } from './queries';

type Worker = Omit<Run, 'isLastAttempt'>;

export async function issuedEdition({ db }: Tenant, document: BillingDocument): Promise<Edition> {
  const { imprint, buyerName, buyerDetails } = await db
    .selectFrom('documents')
    .leftJoin('documentWordings', 'documentWordings.id', 'documents.id')
    .select(['imprint', 'buyerName', 'buyerDetails'])
    .where('documents.id', '=', document.id)
    .executeTakeFirstOrThrow();
  return {
    document,
    imprint: found(imprint),
    buyerName: buyerName ?? erasedName[document.language],
    buyerDetails: buyerDetails ?? [],
  };
}

async function keep(
  tenant: Tenant,
  printed: BillingDocument,
  file: FileFacts,
): Promise<BillingDocument> {
  const document = await holdDocument(tenant, printed.id);
  // An erasure raises the version, so a PDF drawn before it is never kept after it.
  if (document.pdfKey || document.version !== printed.version) return document;
  await tenant.db
    .insertInto('files')
    .values({ ...file, audience: 'office', customerId: document.customerId })
    .execute();
  return saveDocument(tenant, document.id, { pdfKey: file.id });
}

/** The document, with its PDF built if it is issued and has none yet. */
export async function withPdf(worker: Worker, id: string): Promise<BillingDocument> {
  const { document, edition } = await worker.transact(async (tenant) => {
    const current = await readDocument(tenant, { id });
    const isWanted = current.status !== 'draft' && !current.pdfKey;
    return { document: current, edition: isWanted && (await issuedEdition(tenant, current)) };
  });
  if (!edition) return document;

  const file = await storeBytes(
    worker,
    await worker.services.renderer.pdf(await printoutOf(worker, edition)),
  );
  const kept = await worker
    .transact((tenant) => keep(tenant, document, file))
    .catch(async (error: unknown) => {
      // After any other failure the commit may have gone through, and the bytes must stay.
      if (error instanceof Problem) await removeBytes(worker, file.id);
      throw error;
    });
  if (kept.pdfKey === file.id) return kept;
  await removeBytes(worker, file.id);
  return withPdf(worker, id);
}

export const buildPdf: Task<{ id: string }> = {
  name: 'build_document',
  run: (run, { id }) =>
    withPdf(run, id).catch((error: unknown) => {
      const erasedMeanwhile = error instanceof Problem && error.code === 'not_found';
      if (!erasedMeanwhile) throw error;
    }),
};

export function orderPdf(tenant: Tenant, id: string, { afterMin = 0 } = {}): Promise<void> {
  const runAt = afterMin ? addMinutes(tenant.now, afterMin) : undefined;
  return enqueue(tenant, buildPdf, { id }, { key: id, runAt });
}
