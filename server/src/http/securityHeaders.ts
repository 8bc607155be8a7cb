import type { RequestHandler } from 'express';
import helmet, { contentSecurityPolicy } from 'helmet';
import type { Settings } from '../settings';

const closed = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
};

/** For the API and the customers' pages, which run no script. */
export function securityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives: closed },
    // The origin alone: links carry tokens, and a Google key is tied to its site.
    referrerPolicy: { policy: 'strict-origin' },
  });
}

export function webAppPolicy({ GOOGLE_MAPS_API_KEY }: Settings): RequestHandler {
  const google = GOOGLE_MAPS_API_KEY ? ['https://*.googleapis.com', 'https://*.gstatic.com'] : [];
  const media = ["'self'", 'blob:', 'data:', ...google];
  return contentSecurityPolicy({
    useDefaults: false,
    directives: {
      ...closed,
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", ...google],
      styleSrc: [...closed.styleSrc, ...google],
      fontSrc: media,
      imgSrc: media,
      mediaSrc: media,
      connectSrc: media,
      frameSrc: ["'self'", 'blob:'],
      workerSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
    },
  });
}
