import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { createIdentityTokenVerifier, type IdentityTokenVerifier } from './identityToken';

const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleCredentials {
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AppleClient extends IdentityTokenVerifier {
  /** Returns the user's refresh token. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

function signClientSecret({ clientId, teamId, keyId, privateKey }: AppleCredentials) {
  return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}

export function createAppleClient(
  credentials: AppleCredentials,
  baseUrl = APPLE_ISSUER,
): AppleClient {
  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: credentials.clientId,
        client_secret: await signClientSecret(credentials),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;
    throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
  }

  return {
    ...createIdentityTokenVerifier({
      provider: 'apple',
      keysUrl: new URL('/auth/keys', baseUrl),
      issuers: [APPLE_ISSUER],
      audiences: [credentials.clientId],
      isEmailTrusted: claims => claims.email_verified,
    }),

    async exchangeAuthorizationCode(code) {
      const response = await postForm('/auth/token', { code, grant_type: 'authorization_code' });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },

    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
