import { Router } from 'express';

import type { AppDependencies } from '../app/dependencies';
import { ApiError } from '../http/apiError';

export function createHealthRouter({ dataSource, identifier }: AppDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await dataSource.query('SELECT 1').catch(cause => {
      throw new ApiError('service_unavailable', 'The database is unreachable.', { cause });
    });
    if (!identifier.isReady()) {
      throw new ApiError('model_unavailable', 'The identification model is not loaded.');
    }
    response.json({ status: 'ok' });
  });
}
