import { plainLetterhead } from '@aplomb/domain/reports/letterhead';
import { dotted } from '@aplomb/domain/text/dotted';
import type { Language, Localized } from '@aplomb/domain/text/localized';
import { fileTypeFromBuffer } from 'file-type';
import { type Html, html, type Printable } from '../../http/html';
import { readBytes, type Shelf } from '../files/storage';
import { pageStyles } from './pageStyles';
import { shadesOf, type Stationery } from './stationery';

export interface CustomerPage {
  status?: number;
  language: Language;
  title: Localized;
  body: Html;
}

export function factList(language: Language, facts: [Localized, Printable][]): Html {
  const rows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<dt>${label[language]}</dt>
          <dd>${value}</dd>`,
    );
  return html`<dl>${rows}</dl>`;
}

export async function firmHeader(
  shelf: Shelf,
  { logo, initials, name }: Stationery,
): Promise<Html> {
  if (!logo)
    return html`<header>
      <span class="monogram" aria-hidden="true">${initials}</span>${name}
    </header>`;
  const bytes = await readBytes(shelf, logo.fileKey, 'thumb');
  const source = `data:${(await fileTypeFromBuffer(bytes))?.mime};base64,${bytes.toString('base64')}`;
  return html`<header><img src="${source}" alt="" />${name}</header>`;
}

/** One layout for every page that a customer opens: a single request, and no script. */
export function layOutPage(
  { language, title, body }: CustomerPage,
  firm?: Stationery,
  header?: Html,
): string {
  const { accent, ink, tint } = firm ?? shadesOf(plainLetterhead.accent);
  return html`<!doctype html>
    <html lang="${language}" style="--accent: ${accent}; --ink: ${ink}; --tint: ${tint}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${dotted(title[language], firm?.name)}</title>
        <style>
          ${pageStyles}
        </style>
      </head>
      <body>
        <main>
          ${header}
          <h1>${title[language]}</h1>
          ${body}
        </main>
        <footer>${firm?.contact}</footer>
      </body>
    </html>`.markup;
}
