import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountRouter } from '../account/account.routes';
import { createDeletionPageRouter } from '../account/deletionPage.routes';
import { createAuthRouter } from '../auth/auth.routes';
import { createCutoutRouter } from '../cutout/cutout.routes';
import { createHealthRouter } from '../health/health.routes';
import { handleError, rejectUnknownRoute } from '../http/errorHandler';
import { createIdentifyRouter } from '../identify/identify.routes';
import { createMediaRouter } from '../media/media.routes';
import { limitByClientAddress } from '../rate-limit/rateLimiter';
import { createReferencePhotoRouter } from '../reference-photos';
import { createSyncRouter } from '../sync/sync.routes';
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

  const limitPerMinute = (name: string, maxCount: number) =>
    limitByClientAddress(dependencies, { name, maxCount, per: 'minute' });
  app.post('/identify', limitPerMinute('identify', settings.IDENTIFY_PER_MINUTE));
  app.post('/cutout', limitPerMinute('cutout', settings.CUTOUT_PER_MINUTE));

  app.use(createHealthRouter(dependencies));
  app.use(createIdentifyRouter(dependencies));
  app.use(createCutoutRouter(dependencies));
  app.use(createReferencePhotoRouter(settings.REFERENCE_PHOTO_DIRECTORY));
  app.use(createAuthRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createDeletionPageRouter(dependencies));
  app.use(createSyncRouter(dependencies));
  app.use(createMediaRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
