import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { createErrorHandler, rejectUnknownRoute } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { createRouteHandler } from './http/route-handler.js';
import { routes } from './routes.js';

// Fits a report's three descriptions at their maximum length, with every character escaped.
const JSON_BODY_LIMIT = '256kb';

/** A phone's HTTP cache would keep a user's responses after sign-out. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: Dependencies, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger), helmet(), disableCaching, ...middleware);
  app.use(express.json({ limit: JSON_BODY_LIMIT }));
  for (const route of routes) {
    app[route.method](route.path, createRouteHandler(route, dependencies));
  }
  app.use(rejectUnknownRoute, createErrorHandler(dependencies.logger));
  return app;
}
