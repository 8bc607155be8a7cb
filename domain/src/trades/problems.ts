import { fieldProblem, type Problem } from '../api/problem';
import { both } from '../text/localized';
import { codeTaken } from './wording';

export const tradeProblems = {
  codeTaken: (field = 'code'): Problem => fieldProblem('code_taken', field, codeTaken),
  unknownCode: (field: string, code: string): Problem =>
    fieldProblem(
      'unknown_code',
      field,
      both(`“${code}” is not in the catalogue.`, `« ${code} » ne figure pas au catalogue.`),
    ),
  outOfUse: (field: string): Problem =>
    fieldProblem(
      'out_of_use',
      field,
      both(
        'This is switched off or archived on the Trades screen.',
        'Cet élément est désactivé ou archivé dans l’écran Métiers.',
      ),
    ),
  lastTrade: (): Problem =>
    fieldProblem(
      'last_trade',
      'active',
      both('Keep at least one trade switched on.', 'Gardez au moins un métier activé.'),
    ),
  fixedRate: (field: string): Problem =>
    fieldProblem(
      'fixed_rate',
      field,
      both(
        'The hourly rate and the travel charge keep their unit and cannot be archived.',
        'Le taux horaire et le déplacement gardent leur unité et ne s’archivent pas.',
      ),
    ),
};

/** The entry of a code that an input names, or a refusal at that input's field. */
export function known<Entry>(entries: Map<string, Entry>, code: string, field: string): Entry {
  const entry = entries.get(code);
  if (!entry) throw tradeProblems.unknownCode(field, code);
  return entry;
}
