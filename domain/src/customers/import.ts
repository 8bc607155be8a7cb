import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { flag } from '../api/fields';

export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_IMPORT_ROWS = 100_000;

/** What a column of a spreadsheet may hold. */
export const sheetField = z.enum([
  'ignore',
  'name',
  'firstName',
  'company',
  'kind',
  'phone',
  'mobile',
  'email',
  'address',
  'postcode',
  'town',
  'country',
  'billingAddress',
  'companyNumber',
  'vatNumber',
  'language',
  'consentSmsAt',
  'notes',
  'accessNotes',
  'gasMeterNumber',
  'contactName',
  'contactPhone',
  'lat',
  'lng',
  'precision',
  'reference',
]);
export type SheetField = z.infer<typeof sheetField>;

const rowProblem = z.object({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  code: z.enum(['name_missing', 'extra_cells', 'invalid_value']),
  detail: z.string(),
  /** False when only the value is left out, and the rest of the row is taken. */
  rowRefused: z.boolean(),
});
export type RowProblem = z.infer<typeof rowProblem>;

const importReport = z.object({
  created: z.number(),
  sitesCreated: z.number(),
  /** Rows that add nothing, because they are refused or known already. */
  skipped: z.number(),
  refused: z.number(),
  problems: z.array(rowProblem),
  /** The rows of the whole file, less its header and its empty ones. */
  rows: z.number(),
  columns: z.array(z.object({ title: z.string(), example: z.string(), field: sheetField })),
  sample: z.array(
    z.object({
      name: z.string(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
      billingAddress: z.string(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

const count = z.coerce.number<number>().int().min(0).max(MAX_IMPORT_ROWS);

const importOptions = z
  .object({
    preview: flag,
    /** A field for each column, separated by commas, in place of the matching by title. */
    columns: z
      .string()
      .max(8000)
      .transform((typed) => typed.split(','))
      .pipe(z.array(sheetField)),
    /** With `limit`, takes a part of the rows, so that a caller can show progress. */
    offset: count,
    limit: count,
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptions>;

export const importEndpoint = endpoint('post', '/customers/import', {
  summary: 'Import customers and their sites from a CSV or xlsx file',
  permission: 'manageCustomers',
  input: importOptions,
  output: importReport,
  maxUploadBytes: MAX_IMPORT_BYTES,
});
