import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express, { type RequestHandler, Router } from 'express';
import { jwtVerify } from 'jose';

import type { AppleCredentials } from '../../../backend/src/auth/providers/apple';

/** A fake of Apple's `/auth/token` and `/auth/revoke` that verifies the client secret. */
export function createFakeAppleTokenService(issuer: string) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentials: AppleCredentials = {
    clientId: 'fake-apple-client',
    teamId: 'FAKETEAM00',
    keyId: 'FAKEKEY000',
    privateKey,
  };
  const authorizationCodes = new Set<string>();
  const activeRefreshTokens = new Set<string>();

  const authenticateClient: RequestHandler = async ({ body }, response, next) => {
    const claims = { issuer: credentials.teamId, subject: credentials.clientId, audience: issuer };
    const secret = await jwtVerify(body.client_secret, publicKey, claims).catch(() => null);
    const hasKeyId = secret?.protectedHeader.kid === credentials.keyId;
    if (hasKeyId && body.client_id === credentials.clientId) next();
    else response.status(400).json({ error: 'invalid_client' });
  };

  const router = Router().use(express.urlencoded(), authenticateClient);

  router.post('/auth/token', ({ body }, response) => {
    if (body.grant_type !== 'authorization_code' || !authorizationCodes.delete(body.code)) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const refreshToken = randomUUID();
    activeRefreshTokens.add(refreshToken);
    response.json({ refresh_token: refreshToken });
  });

  router.post('/auth/revoke', ({ body }, response) => {
    activeRefreshTokens.delete(body.token);
    response.end();
  });

  function issueAuthorizationCode(): string {
    const code = randomUUID();
    authorizationCodes.add(code);
    return code;
  }

  return { router, credentials, activeRefreshTokens, issueAuthorizationCode };
}
