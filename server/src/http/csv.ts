import type { Download } from '@aplomb/domain/api/endpoint';
import type { Page, Paging } from '@aplomb/domain/api/paging';
import type { Language, Localized } from '@aplomb/domain/text/localized';
import Papa from 'papaparse';

/** A string is never run as a formula. An amount goes as `{ decimal: '-153.00' }`, to stay a number. */
type Cell = string | number | { decimal: string } | null | undefined;

export type CsvColumn<Item> = [title: Localized, cell: (item: Item) => Cell];

interface Sheet<Item> {
  fileName: string;
  language: Language;
  columns: CsvColumn<Item>[];
  /** Called for one page after another, as fast as the reader takes them. */
  read(paging: Paging): Promise<Page<Item>>;
}

// Without this mark, Excel reads UTF-8 as the computer's own code page.
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
// Few enough that a page is let go while the collector still counts it as young.
const ROWS_AT_ONCE = 200;
// A plain number below zero is no formula, and keeps its sign.
const formulaStart = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@]|[\t\r])/;

const dialects: Record<Language, { delimiter: string; point: string }> = {
  en: { delimiter: ',', point: '.' },
  fr: { delimiter: ';', point: ',' },
};

function lines(rows: Cell[][], language: Language): string {
  const { delimiter, point } = dialects[language];
  const written = (cell: Cell): unknown => {
    if (cell == null || typeof cell === 'string') return cell;
    const digits = typeof cell === 'number' ? String(cell) : cell.decimal;
    return digits.replace('.', point);
  };
  const options = { delimiter, newline: NEWLINE, escapeFormulae: formulaStart };
  return (
    Papa.unparse(
      rows.map((row) => row.map(written)),
      options,
    ) + NEWLINE
  );
}

/** Takes off the apostrophe that keeps a spreadsheet from running a text as a formula. */
export function unguarded(cell: string): string {
  return cell.startsWith("'") && formulaStart.test(cell.slice(1)) ? cell.slice(1) : cell;
}

async function* stream<Item>({ language, columns, read }: Sheet<Item>): AsyncIterable<string> {
  yield BYTE_ORDER_MARK + lines([columns.map(([title]) => title[language])], language);
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await read({ limit: ROWS_AT_ONCE, cursor });
    const rows = items.map((item) => columns.map(([, cell]) => cell(item)));
    if (rows.length > 0) yield lines(rows, language);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** A streamed spreadsheet, written the way Excel expects it in the reader's language. */
export function csvDownload<Item>(sheet: Sheet<Item>): Download {
  return { contentType: 'text/csv; charset=utf-8', fileName: sheet.fileName, body: stream(sheet) };
}
