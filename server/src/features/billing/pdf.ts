import { randomUUID } from 'node:crypto';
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

async function build(shelf: Shelf, pdfKey: string): Promise<void> {
  const { services, companyId } = shelf;
  const edition = await inCompany(services, { companyId }, (tenant) => owed(tenant, pdfKey));
  if (!edition) return;
  const pdf = await services.renderer.pdf(await printoutOf(shelf, edition));

  await inCompany(services, { companyId }, async (tenant) => {
    const { customerId } = await holdDocument(tenant, edition.document.id);
    // Meanwhile another copy may have stored it, or an erasure have given the document a new key.
    if (!(await owed(tenant, pdfKey))) return;
    const file = await storeBytes(shelf, pdf, pdfKey);
    await tenant.db
      .insertInto('files')
      .values({ ...file, audience: 'office', customerId })
      .execute();
  });
}

async function owed(tenant: Tenant, pdfKey: string): Promise<Edition | undefined> {
  const stored = tenant.db.selectFrom('files').select('id').where('id', '=', pdfKey);
  const document = await tenant.db
    .selectFrom('documents')
    .select('id')
    .where('pdfKey', '=', pdfKey)
    .where((eb) => eb.not(eb.exists(stored)))
    .executeTakeFirst();
  return document && issuedEdition(tenant, await readDocument(tenant, document));
}
