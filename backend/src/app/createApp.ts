import express, { type Express } from 'express';
import helmet from 'helmet';

import { createHealthRouter } from '../health/health.routes';
import { handleError, rejectUnknownRoute } from '../http/errorHandler';
import type { AppDependencies } from './dependencies';
import { createRequestLogger } from './logger';

export function createApp(dependencies: AppDependencies): Express {
  const { settings, logger } = dependencies;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  // No route relies on cookies, and reference photos are public, so any origin may embed a response.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));

  app.use(createHealthRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
