import type { Visit } from '../../http/route';
import { editionToday, issuedEdition } from './edition';
import { printoutOf } from './printout';
import { readDocument } from './queries';

export async function previewDocument(
  visit: Visit,
  input: { id: string },
): Promise<{ pages: string[] }> {
  const edition = await visit.transact(async (tenant) => {
    const document = await readDocument(tenant, input);
    return document.status === 'draft'
      ? editionToday(tenant, document)
      : issuedEdition(tenant, document);
  });
  const pages = await visit.services.renderer.pages(await printoutOf(visit, edition));
  return { pages: pages.map((png) => `data:image/png;base64,${png.toString('base64')}`) };
}
