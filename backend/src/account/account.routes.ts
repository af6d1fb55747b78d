import { Router } from 'express';

import type { AppDependencies } from '../app/dependencies';
import { getSession, requireSession } from '../auth/session.middleware';
import { deleteAccount } from './account.service';

export function createAccountRouter(dependencies: AppDependencies): Router {
  return Router().delete('/account', requireSession(dependencies), async (_request, response) => {
    response.json(await deleteAccount(dependencies, getSession(response).accountId));
  });
}
