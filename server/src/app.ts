import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  for (const route of routes) {
    route.register(app, dependencies);
  }
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
