import type { z } from 'zod';
import { both, inEachLanguage, type Localized } from '../text/localized';
import { Problem } from './problem';

type Issue = z.core.$ZodIssue;

/** Words a refinement in every language: `.refine(test, says(both(…)))`. */
export function says(
  text: Localized,
  path?: PropertyKey[],
): { params: { text: Localized }; path?: PropertyKey[] } {
  return { params: { text }, ...(path && { path }) };
}

const required = both('This is required.', 'Ce champ est obligatoire.');
const invalid = both('This value is not valid.', 'Cette valeur n’est pas valide.');

const expectations: Record<string, Localized> = {
  email: both(
    'Enter an email address, like name@firm.com.',
    'Saisissez une adresse e-mail, comme nom@societe.fr.',
  ),
  date: both(
    'Enter a real date, as YYYY-MM-DD.',
    'Saisissez une date réelle, au format AAAA-MM-JJ.',
  ),
  datetime: both(
    'Enter a real date and time, with its offset.',
    'Saisissez une date et une heure réelles, avec le fuseau.',
  ),
  time: both('Enter a time, like 08:30.', 'Saisissez une heure, comme 08:30.'),
  guid: both('Choose an existing record.', 'Choisissez une fiche existante.'),
  number: both('Enter a number.', 'Saisissez un nombre.'),
  int: both('Enter a whole number.', 'Saisissez un nombre entier.'),
};

function tooSmall({ origin, minimum, inclusive }: z.core.$ZodIssueTooSmall): Localized {
  if (origin === 'array')
    return both(`Add at least ${minimum}.`, `Ajoutez-en au moins ${minimum}.`);
  if (origin === 'string') {
    return minimum === 1
      ? required
      : both(`Use at least ${minimum} characters.`, `Utilisez au moins ${minimum} caractères.`);
  }
  return inclusive
    ? both(`Enter ${minimum} or more.`, `Saisissez ${minimum} ou plus.`)
    : both(`Enter more than ${minimum}.`, `Saisissez plus de ${minimum}.`);
}

function tooBig({ origin, maximum }: z.core.$ZodIssueTooBig): Localized {
  return origin === 'string'
    ? both(`Use at most ${maximum} characters.`, `Utilisez au plus ${maximum} caractères.`)
    : both(`The limit is ${maximum}.`, `La limite est de ${maximum}.`);
}

function describe(issue: Issue): Localized {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.text as Localized | undefined) ?? invalid;
    case 'invalid_type':
      return issue.input == null ? required : (expectations[issue.expected] ?? invalid);
    case 'invalid_format':
      return issue.input === '' ? required : (expectations[issue.format] ?? invalid);
    case 'invalid_value': {
      const choices = issue.values.join(', ');
      return issue.input == null
        ? required
        : both(`Choose among: ${choices}.`, `Choisissez parmi : ${choices}.`);
    }
    case 'invalid_union': {
      const first = issue.errors[0]?.[0];
      return first ? describe(first) : invalid;
    }
    case 'too_small':
      return tooSmall(issue);
    case 'too_big':
      return tooBig(issue);
    default:
      return invalid;
  }
}

/** Checks an input for a form or a route, and throws a problem that names each field at fault. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const fields: Record<string, Localized> = {};
  for (const issue of result.error.issues.slice(0, 100))
    fields[issue.path.join('.')] ??= describe(issue);
  const named = Object.entries(fields).slice(0, 5);
  const detail = inEachLanguage((language) =>
    named.map(([path, text]) => (path ? `${path}: ${text[language]}` : text[language])).join(' '),
  );
  throw new Problem(422, 'invalid_input', detail, { fields });
}
