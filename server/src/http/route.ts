import { can } from '@aplomb/domain/access/roles';
import type { Answer, Endpoint, Received } from '@aplomb/domain/api/endpoint';
import { problems } from '@aplomb/domain/api/problem';
import type { Request, Response } from 'express';
import { type Acting, asUser } from '../db/tenant';
import type { Services } from '../services/services';
import { answer } from './answer';
import { onlyOnce } from './idempotency';
import { languageOf, readInput } from './input';
import { readToken } from './token';
import { readUpload, type Upload } from './upload';

export interface Route {
  endpoint: Endpoint;
  handle(services: Services, request: Request, response: Response): Promise<void>;
}

export interface Exchange {
  services: Services;
  request: Request;
  response: Response;
}

type Transact = <Result>(work: (acting: Acting) => Promise<Result>) => Promise<Result>;

/** A signed-in request. It holds a database connection only inside `transact` and `commit`. */
export interface Visit extends Exchange {
  companyId: string;
  sessionId: string;
  transact: Transact;
  /** Like `transact`, but a repeated Idempotency-Key gets the first result and runs nothing. */
  commit: Transact;
  upload(): Promise<Upload>;
}

type Handler<Context, E extends Endpoint> = (
  context: Context,
  input: Received<E>,
) => Promise<Answer<E>>;

export async function openVisit(endpoint: Endpoint, exchange: Exchange): Promise<Visit> {
  const { services, request, response } = exchange;
  const { permission, maxUploadBytes = 0 } = endpoint;
  const { companyId, userId, sessionId } = await readToken(services, request);
  const scope = { companyId, userId, sessionId, language: languageOf(request) };
  const transact: Transact = (work) =>
    asUser(services, scope, (acting) => {
      if (permission !== 'public' && !can(acting.user, permission)) throw problems.forbidden();
      return work(acting);
    });
  return {
    services,
    request,
    response,
    companyId,
    sessionId,
    transact,
    commit: (work) => transact((acting) => onlyOnce(acting, request, () => work(acting))),
    upload: () => readUpload(request, response, maxUploadBytes),
  };
}

/** The usual route: one transaction in the caller's company, answered after the commit. */
export function route<E extends Endpoint>(endpoint: E, handler: Handler<Acting, E>): Route {
  return {
    endpoint,
    handle: async (services, request, response) => {
      const visit = await openVisit(endpoint, { services, request, response });
      const result = await visit.commit((acting) => handler(acting, readInput(endpoint, request)));
      await answer(endpoint, response, result);
    },
  };
}

/** For slow work (uploads, rendering, exports) that must not hold a transaction open. */
export function slowRoute<E extends Endpoint>(endpoint: E, handler: Handler<Visit, E>): Route {
  return {
    endpoint,
    handle: async (services, request, response) => {
      const visit = await openVisit(endpoint, { services, request, response });
      const input = await visit.transact(async () => readInput(endpoint, request));
      await answer(endpoint, response, await handler(visit, input));
    },
  };
}

export function publicRoute<E extends Endpoint>(endpoint: E, handler: Handler<Exchange, E>): Route {
  return {
    endpoint,
    handle: async (services, request, response) => {
      const result = await handler({ services, request, response }, readInput(endpoint, request));
      await answer(endpoint, response, result);
    },
  };
}
