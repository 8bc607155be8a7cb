import { Problem, problems } from '@aplomb/domain/api/problem';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import { languageOf } from './input';
import { withoutValues } from './requestLog';

export const MAX_JSON_BYTES = 2 ** 20;

function fromDatabase({ code = '' }: pg.DatabaseError): Problem | undefined {
  // Foreign keys include the company, so another company's id fails like an unknown one.
  if (code === '23503') return problems.notFound();
  if (code === '23505') return problems.alreadyExists();
  const badValue = code.startsWith('22') || code === '23514';
  return badValue ? problems.unreadable() : undefined;
}

function asProblem(error: unknown): Problem | undefined {
  if (error instanceof Problem) return error;
  if (error instanceof pg.DatabaseError) return fromDatabase(error);
  // Express and its body parser mark a caller's mistakes with a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return problems.tooLarge(MAX_JSON_BYTES);
  return status < 500 ? problems.unreadable() : undefined;
}

export const answerWithProblem: ErrorRequestHandler = (error, request, response, _next) => {
  const known = asProblem(error);
  if (!known) request.log.error({ fault: withoutValues(error) }, 'Request failed');
  if (response.headersSent) return void response.destroy();

  const body = (known ?? problems.serverFault()).in(languageOf(request));
  if (body.retryAfterSec) response.set('retry-after', String(body.retryAfterSec));
  response.status(body.status).type('application/problem+json').json(body);
};
