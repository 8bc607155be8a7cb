import { pointAt } from '../addresses/place';
import { foldedWords } from '../text/fold';
import { both, type Language, type Localized } from '../text/localized';
import { type CellReader, cellReaders, checkedBy, codeBy, phoneIn, postcodeIn } from './cells';
import { columnTitles } from './columns';
import { type Customer, newCustomer } from './customer';
import type { RowProblem, SheetField } from './import';
import { newSite, type Site } from './site';

export interface SheetRow {
  number: number;
  cells: string[];
}

export interface Layout {
  fields: SheetField[];
  country: string;
  language: Language;
}

export interface Entry {
  /** In our own export, what ties the rows of one customer together. */
  reference?: string;
  customer: Omit<Customer, 'id' | 'companyId' | 'createdAt' | 'deletedAt'>;
  site: Omit<Site, 'id' | 'companyId' | 'customerId'> | null;
}

/** Several columns may hold the same field, such as the two lines of an address. */
interface Cells {
  all(field: SheetField): string[];
  read<Value>(field: SheetField, reader: CellReader<Value>, cell?: string): Value | null;
}

const QUOTED_LENGTH = 60;
const nameMissing = both('This row has no name.', 'Cette ligne n’a pas de nom.');
const extraCells = both(
  'This row has more cells than the header. Put quotation marks around a value that holds the separator.',
  'Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets toute valeur qui contient le séparateur.',
);

function unreadable(field: SheetField, cell: string): Localized {
  const { en, fr } = columnTitles[field];
  const quoted =
    cell.length > QUOTED_LENGTH ? `${[...cell].slice(0, QUOTED_LENGTH).join('')}…` : cell;
  return field === 'consentSmsAt'
    ? both(
        `${en}: write “${quoted}” as YYYY-MM-DD.`,
        `${fr} : écrivez « ${quoted} » au format AAAA-MM-JJ.`,
      )
    : both(`${en}: “${quoted}” is not valid.`, `${fr} : « ${quoted} » n’est pas valide.`);
}

const oneLine = (lines: string[]): string => lines.join('\n').replace(/[ ,]*\n\s*/g, ', ');

function addressIn({ all, read }: Cells, country: string): string {
  const street = oneLine(all('address'));
  const [land = ''] = all('country');
  const inFrance = land ? /^fr(a|ance)?\b/i.test(land) : country === 'FR';
  const postcode = read('postcode', postcodeIn(inFrance)) ?? '';
  const town = [postcode, ...all('town')].join(' ').trim();
  const repeats = postcode && foldedWords(street).join(' ').endsWith(foldedWords(town).join(' '));
  const parts = [street, repeats ? '' : town].filter(Boolean);
  const abroad = land && !(inFrance && country === 'FR');
  return (abroad && parts.length > 0 ? [...parts, land] : parts).join(', ');
}

function siteIn(cells: Cells, country: string): Entry['site'] {
  const { all, read } = cells;
  const { shape } = newSite;
  const address = read('address', checkedBy(shape.address), addressIn(cells, country));
  if (!address) return null;
  const pin = pointAt(read('lat', cellReaders.lat), read('lng', cellReaders.lng));
  return {
    address,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    precision: pin && (read('precision', cellReaders.precision) ?? 'manual'),
    accessNotes:
      read('accessNotes', checkedBy(shape.accessNotes), all('accessNotes').join('\n')) ?? '',
    gasMeterNumber: read('gasMeterNumber', codeBy(shape.gasMeterNumber)) ?? null,
    contactName: read('contactName', checkedBy(shape.contactName)) ?? '',
    contactPhone: read('contactPhone', phoneIn(country)),
  };
}

function detailsIn(
  { all, read }: Cells,
  { fields, country }: Layout,
  site: Entry['site'],
): Omit<Entry['customer'], 'name'> {
  const { shape } = newCustomer;
  const distinct = (values: (string | null)[]): string[] =>
    [...new Set(values)].filter((value) => value !== null);
  const [phone = null, ...otherPhones] = distinct(
    [...all('mobile'), ...all('phone')].map((cell) => read('phone', phoneIn(country), cell)),
  );
  const [email = null, ...otherEmails] = distinct(
    all('email')
      .flatMap((cell) => cell.split(';'))
      .map((cell) => read('email', cellReaders.email, cell)),
  );
  const companyNumber = read('companyNumber', codeBy(shape.companyNumber)) ?? '';
  const vatNumber = read('vatNumber', codeBy(shape.vatNumber)) ?? '';
  const [company] = all('company');
  const person = company && [...all('firstName'), ...all('name')].join(' ');
  const notes = [
    ...all('notes'),
    person !== company && person,
    ...otherPhones,
    ...otherEmails,
  ].filter(Boolean);
  const consentSmsAt = read('consentSmsAt', cellReaders.consentSmsAt);
  const billedAt = read(
    'billingAddress',
    checkedBy(shape.billingAddress),
    all('billingAddress').join(', '),
  );
  return {
    kind:
      read('kind', cellReaders.kind) ??
      (company || companyNumber || vatNumber ? 'business' : 'private'),
    phone,
    email,
    companyNumber,
    vatNumber,
    // In our own export, an empty billing address is meant.
    billingAddress: billedAt ?? (site && !fields.includes('reference') ? site.address : ''),
    language: read('language', cellReaders.language),
    consentSms: consentSmsAt !== null,
    consentSmsAt,
    notes: read('notes', checkedBy(shape.notes), notes.join('\n')) ?? '',
  };
}

/** A row is refused only for its name or its shape. Any other bad value is left out, and told. */
export function readRow(row: SheetRow, layout: Layout): { entry?: Entry; problems: RowProblem[] } {
  const { fields, country, language } = layout;
  const problems: RowProblem[] = [];
  const tell = (code: RowProblem['code'], text: Localized, rowRefused = true): void => {
    problems.push({ row: row.number, code, detail: text[language], rowRefused });
  };
  const all: Cells['all'] = (field) =>
    row.cells.filter((cell, index) => cell && fields[index] === field);
  const read: Cells['read'] = (field, reader, cell = all(field)[0]) => {
    if (!cell) return null;
    const value = reader(cell) ?? null;
    if (value === null) tell('invalid_value', unreadable(field, cell), field === 'name');
    return value;
  };

  const typedName = all('company')[0] ?? [...all('firstName'), ...all('name')].join(' ');
  if (row.cells.slice(fields.length).some(Boolean)) tell('extra_cells', extraCells);
  else if (!typedName) tell('name_missing', nameMissing);
  const name = read('name', checkedBy(newCustomer.shape.name), typedName.replace(/\s*\n\s*/g, ' '));
  if (!name || problems.length > 0) return { problems };

  const site = siteIn({ all, read }, country);
  const customer = { name, ...detailsIn({ all, read }, layout, site) };
  return { entry: { reference: all('reference')[0], customer, site }, problems };
}
