import { displayPhone } from '@aplomb/domain/customers/phone';
import type { Letterhead } from '@aplomb/domain/reports/letterhead';
import { dotted } from '@aplomb/domain/text/dotted';
import { initials } from '@aplomb/domain/text/fold';
import { both, type Language } from '@aplomb/domain/text/localized';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import type { Tenant } from '../../db/tenant';
import type { Printout } from '../../pdf/renderer';
import { readCompany } from '../company/queries';
import { readBytes, type Shelf } from '../files/storage';
import { anyOf } from '../../db/expressions';
import { readLetterhead } from './letterhead';

extend([a11y]);

/** The firm as its documents, emails and customers' pages show it. */
export interface Stationery {
  name: string;
  initials: string;
  email: string | null;
  contact: string;
  footer: string;
  logo: { fileKey: string; ratio: number } | null;
  accent: string;
  /** The accent, dark enough for text and to stand behind white text. */
  ink: string;
  /** The accent, pale enough to stand behind any text. */
  tint: string;
}

export function shadesOf(accent: string): Pick<Stationery, 'accent' | 'ink' | 'tint'> {
  const tint = colord({ ...colord(accent).toHsl(), l: 94 });
  let ink = colord(accent);
  while (!ink.isReadable(tint)) ink = ink.darken(0.02);
  return { accent, ink: ink.toHex(), tint: tint.toHex() };
}

/** Each picture's width over its height, by its key. */
export async function pictureRatios(
  { db }: Tenant,
  keys: string[],
): Promise<Record<string, number>> {
  const files = await db
    .selectFrom('files')
    .select(['id', 'width', 'height'])
    .where('id', '=', anyOf(keys))
    .execute();
  return Object.fromEntries(
    files.map(({ id, width, height }) => [id, (width ?? 1) / (height ?? 1)]),
  );
}

/** Plain data: an issued document keeps it, and so its look. */
export async function readStationery(
  tenant: Tenant,
  language: Language,
  letterhead?: Letterhead,
): Promise<Stationery> {
  const { name, phone, email, address, vatNumber, country } = await readCompany(tenant);
  const { logoKey, accent, footer } = letterhead ?? (await readLetterhead(tenant));
  const ratios = logoKey ? await pictureRatios(tenant, [logoKey]) : {};
  const vat = vatNumber && `${both('VAT', 'TVA')[language]} ${vatNumber}`;
  return {
    name,
    initials: initials(name),
    email,
    contact: dotted(displayPhone(phone, country), email),
    footer: footer || dotted(name, address, vat),
    logo: logoKey ? { fileKey: logoKey, ratio: ratios[logoKey] ?? 1 } : null,
    ...shadesOf(accent),
  };
}

/** The logo and any other stored pictures, as a printout takes them. */
export async function loadPictures(
  shelf: Shelf,
  { logo }: Stationery,
  others: string[] = [],
): Promise<Printout['pictures']> {
  const keys = logo ? [logo.fileKey, ...others] : others;
  return Object.fromEntries(
    await Promise.all(keys.map(async (key) => [key, await readBytes(shelf, key, 'print')])),
  );
}
