import { pathParameters } from '@aplomb/domain/api/endpoint';
import { problems } from '@aplomb/domain/api/problem';
import compression from 'compression';
import express, { type Express } from 'express';
import { features } from './features';
import type { LiveHub } from './features/live/hub';
import { liveRoute } from './features/live/routes';
import { answerWithProblem, MAX_JSON_BYTES } from './http/errors';
import { openApiRoute } from './http/openapi';
import { requestLog } from './http/requestLog';
import type { Route } from './http/route';
import { securityHeaders } from './http/securityHeaders';
import type { Services } from './services/services';

export function allRoutes(hub: LiveHub): Route[] {
  const routes = [...features.flatMap((feature) => feature.routes), liveRoute(hub)];
  // Fixed paths come first, so that `/customers/export` is not read as a customer's id.
  const parameters = (route: Route): number => pathParameters(route.endpoint).length;
  return [...routes, openApiRoute(routes)].sort((a, b) => parameters(a) - parameters(b));
}

export function createApp(services: Services, hub: LiveHub): Express {
  const api = express.Router();
  api.use(express.json({ limit: MAX_JSON_BYTES }));
  for (const { endpoint, handle } of allRoutes(hub)) {
    api[endpoint.method](endpoint.path, (request, response) => handle(services, request, response));
  }
  api.use(() => {
    throw problems.notFound();
  });

  const app = express();
  app.set('trust proxy', services.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(requestLog(services.log), securityHeaders(), compression({ threshold: '8kb', level: 1 }));
  app.use('/api', api);
  for (const { pages } of features) {
    if (pages) app.use(pages(services));
  }
  app.use(answerWithProblem);
  return app;
}
