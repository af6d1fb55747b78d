import {
  emailCodeRequestSchema,
  type EmailCodeResponse,
  type NonceResponse,
  type ProvidersResponse,
  sessionRequestSchema,
} from '@sunsill/core';
import { type RequestHandler, Router } from 'express';

import type { AppDependencies, ServerContext } from '../app/dependencies';
import { createJsonParser, parseInput } from '../http/requestBody';
import { limitByClientAddress } from '../rate-limit/rateLimiter';
import { listProviders, signIn } from './auth.service';
import { sendEmailCode } from './emailCode.service';
import { issueNonce } from './replayProtection';
import { getSession, requireSession } from './session.middleware';
import { revokeSession } from './session.service';

export function limitSignInRequests(context: ServerContext): RequestHandler {
  const maxCount = context.settings.SIGN_IN_PER_HOUR;
  return limitByClientAddress(context, { name: 'sign-in', maxCount, per: 'hour' });
}

export function createAuthRouter(dependencies: AppDependencies): Router {
  const { dataSource } = dependencies;
  const router = Router();
  const limitRequests = limitSignInRequests(dependencies);
  const parseJson = createJsonParser();

  router.get('/auth/providers', (_request, response) => {
    response.json({ providers: listProviders(dependencies) } satisfies ProvidersResponse);
  });

  router.post('/auth/email-code', limitRequests, parseJson, async (request, response) => {
    const { email } = parseInput(emailCodeRequestSchema, request.body);
    const challengeId = await sendEmailCode(dependencies, 'signIn', email);
    response.json({ challengeId } satisfies EmailCodeResponse);
  });

  router.post('/auth/nonce', limitRequests, async (_request, response) => {
    response.json({ nonce: await issueNonce(dataSource) } satisfies NonceResponse);
  });

  router.post('/auth/session', limitRequests, parseJson, async (request, response) => {
    const session = await signIn(dependencies, parseInput(sessionRequestSchema, request.body));
    response.set('Cache-Control', 'no-store').json(session);
  });

  router.delete('/auth/session', requireSession(dependencies), async (_request, response) => {
    await revokeSession(dataSource, getSession(response));
    response.status(204).end();
  });

  return router;
}
