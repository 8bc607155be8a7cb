import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_ROWS } from '@aplomb/domain/customers/import';
import { customerProblems } from '@aplomb/domain/customers/problems';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

/** One way to read a file: a sheet of a workbook, or a text cut at one separator. */
export interface Sheet {
  /** The first rows, among which the header stands. */
  top: unknown[][];
  rows(): unknown[][];
}

const TOP_ROWS = 30;
const SEPARATORS = [',', ';', '\t', '|'];
const MAX_UNPACKED_BYTES = 250 * 2 ** 20;

function csvRows(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  const emptyRow: string[] = [];
  let filled = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }) => {
      // A stray quotation mark swallows the rows after it.
      if (errors.length > 0) throw customerProblems.strayQuote(rows.length + 1);
      const isFilled = data.some(Boolean);
      if (isFilled && ++filled > MAX_IMPORT_ROWS + TOP_ROWS) throw customerProblems.tooManyRows();
      rows.push(isFilled ? data : emptyRow);
    },
  });
  return rows;
}

function csvSheets(bytes: Buffer): Sheet[] {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(
    /\r+\n|\r/g,
    '\n',
  );
  if (text.includes('\0')) throw customerProblems.notASpreadsheet();
  return SEPARATORS.map((delimiter) => ({
    top: Papa.parse<string[]>(text, { delimiter, preview: TOP_ROWS, fastMode: false }).data,
    rows: () => csvRows(text, delimiter),
  }));
}

async function workbookSheets(bytes: Buffer): Promise<Sheet[] | null> {
  let unpacked = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MAX_UNPACKED_BYTES) return null;
  const sheets = await readWorkbook(bytes);
  return sheets.map(({ data }) => ({ top: data.slice(0, TOP_ROWS), rows: () => data }));
}

export async function sheetsOf(bytes: Buffer): Promise<Sheet[]> {
  const zipped = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  if (!zipped) return csvSheets(bytes);
  const sheets = await workbookSheets(bytes).catch(() => {
    throw customerProblems.notASpreadsheet();
  });
  if (!sheets) throw customerProblems.tooManyRows();
  return sheets;
}
