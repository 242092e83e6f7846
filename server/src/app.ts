import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createAssetRouter } from './pages/assets.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  // The pages load only their own origin, and upgrading its URLs would break them over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  for (const route of routes) {
    route.register(app, dependencies);
  }
  app.use('/assets', createAssetRouter());
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
