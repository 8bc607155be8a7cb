import { z } from 'zod';
import { both, type Language, type Localized } from '../text/localized';

export const problemBody = z.object({
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSec: z.number().optional(),
});
export type ProblemBody = z.infer<typeof problemBody>;

interface Particulars {
  fields?: Record<string, Localized>;
  retryAfterSec?: number;
}

/** A refusal with a stable code. Rules raise it in the app and on the server alike. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Localized,
    readonly particulars: Particulars = {},
  ) {
    super(text.en);
  }

  in(language: Language): ProblemBody {
    const { fields, retryAfterSec } = this.particulars;
    const worded = Object.entries(fields ?? {}).map(
      ([path, text]) => [path, text[language]] as const,
    );
    return {
      status: this.status,
      code: this.code,
      detail: this.text[language],
      fields: fields && Object.fromEntries(worded),
      retryAfterSec,
    };
  }
}

/** A broken rule that a form shows under one field. */
export function fieldProblem(code: string, field: string, text: Localized): Problem {
  return new Problem(422, code, text, { fields: { [field]: text } });
}

/** Refusals that any subject may give. Each subject keeps its own in its `problems.ts`. */
export const problems = {
  signedOut: (): Problem =>
    new Problem(401, 'signed_out', both('Sign in to continue.', 'Connectez-vous pour continuer.')),
  forbidden: (): Problem =>
    new Problem(
      403,
      'forbidden',
      both('Your role does not allow this.', 'Votre rôle ne le permet pas.'),
    ),
  notFound: (): Problem =>
    new Problem(404, 'not_found', both('This record does not exist.', 'Cette fiche n’existe pas.')),
  alreadyExists: (): Problem =>
    new Problem(
      409,
      'already_exists',
      both('This record already exists.', 'Cette fiche existe déjà.'),
    ),
  staleVersion: (): Problem =>
    new Problem(
      409,
      'stale_version',
      both(
        'Someone else has just changed this. Check it and try again.',
        'Quelqu’un vient de modifier cette fiche. Vérifiez-la et réessayez.',
      ),
    ),
  erased: (): Problem =>
    new Problem(
      409,
      'erased',
      both('This customer’s data has been erased.', 'Les données de ce client ont été effacées.'),
    ),
  keyReused: (): Problem =>
    new Problem(
      422,
      'idempotency_key_reused',
      both(
        'This Idempotency-Key was used for another request.',
        'Cette Idempotency-Key a servi à une autre requête.',
      ),
    ),
  unreadable: (): Problem =>
    new Problem(
      422,
      'unreadable',
      both(
        'The request holds a value that cannot be read.',
        'La requête contient une valeur illisible.',
      ),
    ),
  fileMissing: (): Problem =>
    fieldProblem('file_missing', 'file', both('Attach a file.', 'Joignez un fichier.')),
  tooLarge: (maxBytes: number): Problem => {
    const megabytes = Math.round(maxBytes / 2 ** 20);
    return new Problem(
      413,
      'too_large',
      both(`The limit is ${megabytes} MB.`, `La limite est de ${megabytes} Mo.`),
    );
  },
  serverFault: (): Problem =>
    new Problem(
      500,
      'server_fault',
      both(
        'The server could not do this. Try again.',
        'Le serveur n’a pas pu le faire. Réessayez.',
      ),
    ),
};

export function found<T>(record: T | null | undefined): T {
  if (record == null) throw problems.notFound();
  return record;
}
