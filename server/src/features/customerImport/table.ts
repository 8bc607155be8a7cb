import { stripVTControlCharacters } from 'node:util';
import { matchColumns } from '@aplomb/domain/customers/columns';
import { MAX_IMPORT_ROWS } from '@aplomb/domain/customers/import';
import { customerProblems } from '@aplomb/domain/customers/problems';
import type { SheetRow } from '@aplomb/domain/customers/sheetRow';
import { unguarded } from '../../http/csv';
import { sheetsOf } from './sheets';

export interface Table {
  /** Empty texts, when the file has no header. */
  titles: string[];
  rows: SheetRow[];
}

const MAX_COLUMNS = 256;
const TITLE_LENGTH = 100;
const totalLabel = /^(grand total|total|totaux|total général) ?:?$/i;
/** Bare punctuation, a Markdown fence, a formula's error, or a program's word for nothing. */
const noValue = /^([^\p{L}\p{N}]+|```\w+|#[a-z/0]+[!?]|#?n\/a|null|\\n)$/iu;

function textOf(cell: unknown): string {
  return cell instanceof Date ? (cell.toJSON() ?? '') : unguarded(String(cell ?? '')).trim();
}

/** Undoes what other programs do to a text: marks for "no value", odd spaces, `\n` written out. */
function tidied(cell: unknown): string {
  const text = textOf(cell);
  if (!text || noValue.test(text)) return '';
  return stripVTControlCharacters(text)
    .normalize()
    .replace(/^="(.*)"$/, '$1')
    .replace(/(\\r)?\\n/g, '\n')
    .replace(/[\u200B\uFEFF]|[^\P{Cc}\s]/gu, '')
    .replace(/[^\S\n]+/g, ' ');
}

const titlesOf = (cells: unknown[]): string[] =>
  cells.slice(0, MAX_COLUMNS).map((cell) => tidied(cell).slice(0, TITLE_LENGTH));

/** The header is the row with the most titles that we know, whichever sheet or separator shows it. */
export async function readTable(bytes: Buffer): Promise<Table> {
  const candidates = (await sheetsOf(bytes)).flatMap((sheet) =>
    sheet.top.map(titlesOf).map((titles, index) => {
      const known = matchColumns(titles).filter((field) => field !== 'ignore').length;
      return { sheet, index, titles, known };
    }),
  );
  const [header] = candidates.sort(
    (a, b) => b.known - a.known || b.titles.length - a.titles.length,
  );
  if (!header) throw customerProblems.emptyFile();

  const titles = header.known ? header.titles : header.titles.map(() => '');
  const read = matchColumns(titles).includes('reference') ? textOf : tidied;
  const rows: SheetRow[] = [];
  for (const [index, row] of header.sheet.rows().entries()) {
    if (header.known && index <= header.index) continue;
    const cells = row.map(read);
    // Leaves out empty rows, and the header where it is repeated.
    if (cells.some((cell, column) => cell && cell !== titles[column]))
      rows.push({ number: index + 1, cells });
    if (rows.length > MAX_IMPORT_ROWS) throw customerProblems.tooManyRows();
  }
  if (totalLabel.test(rows.at(-1)?.cells.find(Boolean) ?? '')) rows.pop();
  if (!header.known && rows.length === 0) throw customerProblems.emptyFile();
  return { titles, rows };
}
