import { createHash, randomUUID } from 'node:crypto';

import express from 'express';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';

import { createAppleClient } from '../../../backend/src/auth/providers/apple';
import { createGoogleVerifier } from '../../../backend/src/auth/providers/google';
import { startHttpServer } from '../../../backend/src/http/httpServer';
import { createFakeAppleTokenService } from './fakeAppleTokenService';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const GOOGLE_CLIENT_ID = 'fake-google-client';
const TOKEN_LIFETIME_SECONDS = 600;

interface TokenRequest {
  provider: 'apple' | 'google';
  email: string;
  /** The raw nonce. It is hashed, as the Apple sign-in library does on a device. */
  nonce?: string;
  /** Overrides the default claims. */
  claims?: JWTPayload;
}

/** Starts a local fake of Apple and Google, and points the server's real clients at it. */
export async function startFakeIdentityProvider() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: randomUUID() };
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), ...header }] };
  const apple = createFakeAppleTokenService(ISSUERS.apple);
  const audiences = { apple: apple.credentials.clientId, google: GOOGLE_CLIENT_ID };

  const app = express()
    .get('/auth/keys', (_request, response) => response.json(keySet))
    .use(apple.router);
  const httpServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${httpServer.port}`;

  async function issueCredentials({ provider, email, nonce, claims }: TokenRequest) {
    const token = new SignJWT({
      iss: ISSUERS[provider],
      aud: audiences[provider],
      sub: `subject-of-${email}`,
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
      jti: randomUUID(),
      nonce: nonce && createHash('sha256').update(nonce).digest('hex'),
      email,
      email_verified: true,
      ...claims,
    });
    return {
      identityToken: await token.setProtectedHeader(header).sign(privateKey),
      authorizationCode: provider === 'apple' ? apple.issueAuthorizationCode() : null,
    };
  }

  return {
    clients: {
      appleClient: createAppleClient(apple.credentials, url),
      googleVerifier: createGoogleVerifier([GOOGLE_CLIENT_ID], `${url}/auth/keys`),
    },
    activeAppleRefreshTokens: apple.activeRefreshTokens,
    issueCredentials,
    close: () => httpServer.close(0),
  };
}
