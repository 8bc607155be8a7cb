import { type Endpoint, hasJsonBody, type Received } from '@aplomb/domain/api/endpoint';
import { problems } from '@aplomb/domain/api/problem';
import { validate } from '@aplomb/domain/api/validation';
import { type Language, languages } from '@aplomb/domain/text/localized';
import type { Request } from 'express';

export function readInput<E extends Endpoint>(endpoint: E, request: Request): Received<E> {
  const filled = Object.entries(request.query).filter(([, value]) => value !== '');
  const given: unknown = hasJsonBody(endpoint) ? request.body : Object.fromEntries(filled);
  // A body that is not a JSON object must not pass for an empty change.
  const unparsed = given === undefined && Number(request.get('content-length')) > 0;
  if (unparsed || Array.isArray(given)) throw problems.unreadable();
  return validate(endpoint.input, { ...(given as object), ...request.params }) as Received<E>;
}

export function languageOf(request: Request): Language {
  return (request.acceptsLanguages(...languages) || 'en') as Language;
}
