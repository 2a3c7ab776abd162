import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { routes } from './features/routes.js';
import { createErrorHandler } from './http/error-handler.js';
import { ApiError } from './http/errors.js';
import { createRequestLog } from './http/request-log.js';

/** `entryMiddleware` runs before every route. */
export function createApp(
  dependencies: Dependencies,
  entryMiddleware: RequestHandler[] = [],
): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(createRequestLog(logger), ...entryMiddleware);
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  // A cached response could show a stolen watch as not reported.
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  for (const { contract, handleRequest } of routes) {
    app[contract.method](contract.path, (request, response) =>
      handleRequest(request, response, dependencies),
    );
  }
  app.use(() => {
    throw new ApiError('not_found', { message: 'No route matches this method and path.' });
  });
  app.use(createErrorHandler(logger));
  return app;
}
