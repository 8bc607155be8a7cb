import { randomUUID } from 'node:crypto';
import { type Expression, type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from '../../db/tables';
import { inCompany, type Tenant } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { type Shelf, storeBytes } from '../files/storage';
import { type Edition, issuedEdition } from './edition';
import { printoutOf } from './printout';
import { holdDocument, readDocument } from './queries';

export const buildPdf: Task<{ pdfKey: string }> = {
  name: 'build_document',
  run: (run, { pdfKey }) => ensurePdf(run, pdfKey),
};

/** The key of a PDF to come. The queue builds it, unless a download asks for it first. */
export async function orderPdf(tenant: Tenant): Promise<string> {
  const pdfKey = randomUUID();
  await enqueue(tenant, buildPdf, { pdfKey });
  return pdfKey;
}

// A download straight after issuing meets the queue at work, and waits for the same build.
const underWay = new Map<string, Promise<void>>();

/** Builds the PDF that a document was promised under this key, if it is still owed. */
export function ensurePdf(shelf: Shelf, pdfKey: string): Promise<void> {
  const name = `${shelf.companyId}/${pdfKey}`;
  const work = underWay.get(name) ?? build(shelf, pdfKey).finally(() => underWay.delete(name));
  underWay.set(name, work);
  return work;
}

/** Likewise for several documents, before they are exported. */
export async function ensurePdfs(shelf: Shelf, which: Expression<unknown>): Promise<void> {
  const { services, companyId } = shelf;
  const owed = await inCompany(services, { companyId }, (tenant) =>
    selectOwed(tenant)
      .where(sql<boolean>`(${which})`)
      .execute(),
  );
  for (const { pdfKey } of owed) await ensurePdf(shelf, pdfKey);
}

async function build(shelf: Shelf, pdfKey: string): Promise<void> {
  const { services, companyId } = shelf;
  const edition = await inCompany(services, { companyId }, (tenant) => owedEdition(tenant, pdfKey));
  if (!edition) return;
  const pdf = await services.renderer.pdf(await printoutOf(shelf, edition));

  await inCompany(services, { companyId }, async (tenant) => {
    const { customerId } = await holdDocument(tenant, edition.document.id);
    // Meanwhile another copy may have stored it, or an erasure have given the document a new key.
    if (!(await owedEdition(tenant, pdfKey))) return;
    const file = await storeBytes(shelf, pdf, pdfKey);
    await tenant.db
      .insertInto('files')
      .values({ ...file, audience: 'office', customerId })
      .execute();
  });
}

function selectOwed({
  db,
}: Tenant): SelectQueryBuilder<Tables, 'documents', { id: string; pdfKey: string }> {
  return db
    .selectFrom('documents')
    .select(['id', 'pdfKey'])
    .where(sql<boolean>`pdf_key is not null and not exists (select from files where id = pdf_key)`)
    .$narrowType<{ pdfKey: NotNull }>();
}

async function owedEdition(tenant: Tenant, pdfKey: string): Promise<Edition | undefined> {
  const document = await selectOwed(tenant).where('pdfKey', '=', pdfKey).executeTakeFirst();
  return document && issuedEdition(tenant, await readDocument(tenant, document));
}
