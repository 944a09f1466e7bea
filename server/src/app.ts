import express, {type Express} from 'express';
import helmet from 'helmet';
import {createContext, type Dependencies} from './dependencies';
import {createConsoleRouter} from './http/console';
import {createErrorHandler} from './http/errorHandler';
import {ApiError} from './http/errors';
import {createRequestLogger} from './http/requestLogger';
import {createRouter} from './http/router';
import {createApiReferenceRouter} from './modules/apiReference/router';
import {ROUTES} from './routes';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  // API responses are never cached, so hashing each one for an ETag would be wasted work.
  app.set('etag', false);
  app.use(helmet());
  app.use(createRequestLogger(dependencies.logger));
  app.use(createRouter(createContext(dependencies), Object.values(ROUTES).flat()));
  app.use(createApiReferenceRouter());
  app.use(createConsoleRouter(dependencies.consoleHandler));
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
