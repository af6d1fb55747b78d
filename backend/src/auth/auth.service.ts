import type { SessionRequest, SessionResponse, SignInProvider } from '@sunsill/core';

import { findOrCreateAccount, type VerifiedIdentity } from '../account/account.service';
import { storeAppleToken } from '../account/appleToken.service';
import type { AppDependencies } from '../app/dependencies';
import { ApiError } from '../http/apiError';
import { redeemEmailCode } from './emailCode.service';
import type { IdentityProviders } from './providers/providerSettings';
import { consumeIdentityToken, consumeNonce } from './replayProtection';
import { createSession } from './session.service';

export function listProviders({ appleClient, googleVerifier }: IdentityProviders) {
  const providers: SignInProvider[] = ['email'];
  if (appleClient) providers.push('apple');
  if (googleVerifier) providers.push('google');
  return providers;
}

async function verifyCredentials(
  dependencies: AppDependencies,
  request: SessionRequest,
): Promise<VerifiedIdentity> {
  const { appleClient, dataSource, googleVerifier } = dependencies;

  if (request.provider === 'email') {
    const email = await redeemEmailCode(dependencies, 'signIn', request);
    return { provider: 'email', subject: email, email, isEmailTrusted: true };
  }
  if (request.provider === 'apple' && appleClient) {
    const identity = await appleClient.verifyIdentityToken(request.identityToken);
    await consumeNonce(dataSource, request.nonce, identity.nonce);
    return identity;
  }
  if (request.provider === 'google' && googleVerifier) {
    // The Google Sign-In library on the device cannot set a nonce, so each token is accepted once.
    const identity = await googleVerifier.verifyIdentityToken(request.identityToken);
    await consumeIdentityToken(dataSource, request.identityToken, identity.expiresAt);
    return identity;
  }
  throw new ApiError(
    'provider_not_configured',
    `Provider "${request.provider}" is not configured.`,
  );
}

/** Verifies the credentials, creates the account at its first sign-in, and opens a session. */
export async function signIn(
  dependencies: AppDependencies,
  request: SessionRequest,
): Promise<SessionResponse> {
  const identity = await verifyCredentials(dependencies, request);
  const account = await findOrCreateAccount(dependencies.dataSource, identity);
  if (request.provider === 'apple') {
    await storeAppleToken(dependencies, identity.subject, request.authorizationCode);
  }
  return { token: await createSession(dependencies.dataSource, account.id), account };
}
