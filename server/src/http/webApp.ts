import path from 'node:path';
import express, { type RequestHandler } from 'express';
import precompressed from 'express-static-gzip';
import type { Settings } from '../settings';
import { webAppPolicy } from './securityHeaders';

const FINGERPRINT = /[.-][0-9a-f]{32}\b/;

export function builtWebApp(folder: string, settings: Settings): RequestHandler {
  const assets = precompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      setHeaders: (response, file) => {
        const lasting = FINGERPRINT.test(path.basename(file));
        response.setHeader(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });
  return express
    .Router()
    .use(webAppPolicy(settings), assets)
    .use((request, response) => {
      // Any screen's address gets the app; a missing asset must not.
      if (request.method !== 'GET' || path.extname(request.path))
        return void response.sendStatus(404);
      response.set('cache-control', 'no-cache').sendFile('index.html', { root: folder });
    });
}
