import { fieldProblem, Problem } from '../api/problem';
import { both } from '../text/localized';
import { MAX_IMPORT_ROWS } from './import';

export const customerProblems = {
  mergeWithItself: (): Problem =>
    fieldProblem(
      'same_customer',
      'duplicateId',
      both('Choose two different customers.', 'Choisissez deux clients différents.'),
    ),
  siteInUse: (): Problem =>
    new Problem(
      409,
      'site_in_use',
      both(
        'This site has interventions, equipment or a maintenance plan, so it is kept.',
        'Ce site a des interventions, des équipements ou un plan d’entretien : il est conservé.',
      ),
    ),
  tooManyRows: (): Problem =>
    new Problem(
      413,
      'too_many_rows',
      both(
        `The limit is ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split the file.`,
        `La limite est de ${MAX_IMPORT_ROWS.toLocaleString('fr')} lignes. Scindez le fichier.`,
      ),
    ),
  notASpreadsheet: (): Problem =>
    fieldProblem(
      'unsupported_file',
      'file',
      both(
        'This file cannot be read. Save it as CSV or as an Excel workbook (.xlsx).',
        'Ce fichier est illisible. Enregistrez-le en CSV ou en classeur Excel (.xlsx).',
      ),
    ),
  emptyFile: (): Problem =>
    fieldProblem('empty_file', 'file', both('This file is empty.', 'Ce fichier est vide.')),
  strayQuote: (row: number): Problem =>
    fieldProblem(
      'stray_quote',
      'file',
      both(
        `A quotation mark on row ${row} is misplaced or never closed.`,
        `Un guillemet de la ligne ${row} est mal placé ou n’est pas refermé.`,
      ),
    ),
  noNameColumn: (): Problem =>
    fieldProblem(
      'no_name_column',
      'columns',
      both(
        'No column holds the customers’ names. Title one “Name”, or match it yourself.',
        'Aucune colonne ne contient le nom des clients. Intitulez-en une « Nom », ou associez-la vous-même.',
      ),
    ),
};
