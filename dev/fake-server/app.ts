import express, {
  json,
  raw,
  type ErrorRequestHandler,
  type Express,
  type Request,
  type RequestHandler,
} from 'express';
import type { ErrorBody } from '../../src/api/generatedApi';
import { ApiError } from './ApiError';
import type { FakeDatabase } from './FakeDatabase';
import type { FaultInjector } from './FaultInjector';
import { createAccountRouter } from './routes/accountRoutes';
import { createModuleRouter } from './routes/moduleRoutes';
import { createOutboxRouter } from './routes/outboxRoutes';
import { createReadRouter } from './routes/readRoutes';
import { createSiteRouter } from './routes/siteRoutes';
import { createSwitchRouter } from './routes/switchRoutes';
import { createUserRouter } from './routes/userRoutes';
import type { SessionStore } from './SessionStore';

interface AppDependencies {
  database: FakeDatabase;
  sessions: SessionStore;
  faults: FaultInjector;
  onRequest(request: Request): void;
}

const allowCrossOrigin: RequestHandler = (request, response, next) => {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': '*',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  });
  if (request.method === 'OPTIONS') {
    response.sendStatus(204);
  } else {
    next();
  }
};

const sendApiError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ApiError) {
    const body: ErrorBody = { code: error.code, message: error.message, details: error.details };
    response.status(error.status).json(body);
  } else {
    next(error);
  }
};

export function createApp({ database, sessions, faults, onRequest }: AppDependencies): Express {
  const app = express();
  // The body is read first, so that a held request can be handled after its client has gone.
  app.use(allowCrossOrigin, json({ limit: '256kb' }), raw({ type: 'image/jpeg', limit: '1mb' }));
  app.use(createSwitchRouter(faults));
  app.use((request, response, next) => {
    onRequest(request);
    return faults.handleRequest(request, response, next);
  });
  app.use(['/admin', '/users'], (request, _response, next) => {
    sessions.authenticate(request, ['admin']);
    next();
  });
  app.use(
    createOutboxRouter(database, sessions),
    createAccountRouter(database, sessions),
    createReadRouter(database, sessions),
    createModuleRouter(database),
    createSiteRouter(database),
    createUserRouter(database, sessions),
  );
  app.use(sendApiError);
  return app;
}
