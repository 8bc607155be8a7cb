import { both, type Language } from '@aplomb/domain/text/localized';
import type { Response } from 'express';
import { findKey, type FoundKey, type KeyKind } from '../../db/publicKeys';
import { inCompany, type Tenant } from '../../db/tenant';
import { html } from '../../http/html';
import { languageOf } from '../../http/input';
import type { Services } from '../../services/services';
import { type CustomerPage, firmHeader, layOutPage } from './customerPage';
import { readStationery } from './stationery';

const words = {
  unknown: both('This link leads nowhere', 'Ce lien ne mène nulle part'),
  advice: both(
    'Check that the whole address was copied, or ask the firm that sent it for a new one.',
    'Vérifiez que l’adresse a été copiée en entier, ou demandez-en une nouvelle à l’entreprise qui vous l’a envoyée.',
  ),
};

function unknownLink(language: Language): string {
  return layOutPage({
    language,
    title: words.unknown,
    body: html`<p>${words.advice[language]}</p>`,
  });
}

/** Null when the link's record is gone. */
export type DrawPage = (tenant: Tenant, link: FoundKey) => Promise<CustomerPage | null>;

/** Answers a customer's link with a page in the colours of the firm that it belongs to. */
export async function answerLink(
  services: Services,
  response: Response,
  [kind, key]: [KeyKind, string],
  draw: DrawPage,
): Promise<void> {
  const language = languageOf(response.req);
  const link = await findKey(services, kind, key);
  const drawn =
    link &&
    (await inCompany(services, { companyId: link.companyId, language }, async (tenant) => {
      const page = await draw(tenant, link);
      return page && { page, firm: await readStationery(tenant, page.language) };
    }));

  response.set('cache-control', 'no-store');
  if (!drawn) return void response.status(404).send(unknownLink(language));
  const { page, firm } = drawn;
  const header = await firmHeader({ services, companyId: link.companyId }, firm);
  response.status(page.status ?? 200).send(layOutPage(page, firm, header));
}
