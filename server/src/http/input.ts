import { type Endpoint, hasJsonBody, type Received } from '@aplomb/domain/api/endpoint';
import { Problem, problems } from '@aplomb/domain/api/problem';
import { validate } from '@aplomb/domain/api/validation';
import { type Language, languages } from '@aplomb/domain/text/localized';
import type { Request } from 'express';
import { readNulls } from './nulls';

export function readInput<E extends Endpoint>(endpoint: E, request: Request): Received<E> {
  const filled = Object.entries(request.query).filter(([, value]) => value !== '');
  const given = hasJsonBody(endpoint)
    ? readNulls(endpoint, request.body)
    : Object.fromEntries(filled);
  // A body that is not a JSON object must not pass for an empty change.
  const unparsed = given === undefined && Number(request.get('content-length')) > 0;
  if (unparsed || Array.isArray(given)) throw problems.unreadable();
  try {
    return validate(endpoint.input, { ...(given as object), ...request.params }) as Received<E>;
  } catch (error) {
    const faults = error instanceof Problem ? error.particulars.fields : undefined;
    const namesNoRecord = Object.keys(request.params).some((name) => faults?.[name]);
    throw namesNoRecord ? problems.notFound() : error;
  }
}

export function languageOf(request: Request): Language {
  return (request.acceptsLanguages(...languages) || 'en') as Language;
}
