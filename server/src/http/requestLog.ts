import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route's pattern, never the address or headers: those carry tokens and searches. */
export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    // Even a quiet logger would write each request out, only to drop it.
    wrapSerializers: false,
    serializers: { req: () => undefined },
    genReqId: (_request, response) => {
      const id = randomUUID();
      response.setHeader('x-request-id', id);
      return id;
    },
    customSuccessObject: (request, response, { responseTime }) => ({
      ...outline(request, response.statusCode),
      responseTime,
    }),
    customErrorObject: (request, response) => outline(request, response.statusCode),
  });
}

function outline({ method, route }: Request, status: number): object {
  return { method, route: route?.path, status };
}

/** An error's name and stack alone: a database error's other fields quote the row at fault. */
export function withoutValues(error: unknown): string {
  return error instanceof Error ? (error.stack ?? error.name) : 'Unknown error';
}
