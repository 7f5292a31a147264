import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { AppContext } from '../context';
import { createErrorHandler } from './errorHandler';
import { ApiError } from './errors';
import type { Route } from './route';

const MAX_JSON_BODY_SIZE = '2mb';

/** Logs the operation ID instead of the URL, because paths and queries contain user IDs and drug names. */
function createRouteHandler(context: AppContext, route: Route): RequestHandler {
  return (request, response) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      context.logger.info(
        { operationId: route.operationId, status: response.statusCode, durationMs },
        'Request',
      );
    });
    response.set('Cache-Control', 'no-store');
    return route.serve(context, request, response);
  };
}

export function createExpressApp(context: AppContext, routes: Route[]): Express {
  const { CORS_ORIGINS, TRUSTED_PROXY_COUNT } = context.config;
  const app = express();
  app.set('trust proxy', TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(helmet());
  if (CORS_ORIGINS.length > 0) app.use(cors({ origin: CORS_ORIGINS, maxAge: 3600 }));
  app.use(
    compression({
      level: zlibConstants.Z_BEST_SPEED,
      brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
    }),
  );
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  for (const route of routes) {
    app[route.method](route.path.replaceAll(/\{(\w+)\}/g, ':$1'), createRouteHandler(context, route));
  }

  app.use((request) => {
    throw new ApiError('not_found', `No operation matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
