import type { RequestHandler, Response } from 'express';

import type { ServerContext } from '../app/dependencies';
import { ApiError } from '../http/apiError';
import { createRateLimiter } from '../rate-limit/rateLimiter';
import type { SessionRow } from './auth.entity';
import { resumeSession } from './session.service';

/** Authenticates the bearer token and applies the account's rate limit. */
export function requireSession(context: ServerContext): RequestHandler {
  const countRequest = createRateLimiter(context, {
    name: 'account',
    maxCount: context.settings.ACCOUNT_REQUESTS_PER_MINUTE,
    per: 'minute',
  });

  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await resumeSession(context.dataSource, token));
    if (!session) {
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked.');
    }
    await countRequest(session.accountId);
    response.locals.session = session;
    response.set('Cache-Control', 'no-store');
    next();
  };
}

/** Returns the session that `requireSession` authenticated for this request. */
export function getSession(response: Response): SessionRow {
  return response.locals.session;
}
