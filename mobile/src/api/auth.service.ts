import {
  emailCodeResponseSchema,
  nonceResponseSchema,
  providersResponseSchema,
  type SessionRequest,
  type SessionResponse,
  sessionResponseSchema,
  type SignInProvider,
} from '@sunsill/core';
import type { AxiosInstance } from 'axios';

import { createAuthHeaders } from './createAuthHeaders';

export async function fetchProviders(client: AxiosInstance): Promise<SignInProvider[]> {
  const response = await client.get<unknown>('/auth/providers');
  return providersResponseSchema.parse(response.data).providers;
}

/** Has a code sent to `email` and returns the challenge id that must accompany it. */
export async function requestEmailCode(client: AxiosInstance, email: string): Promise<string> {
  const response = await client.post<unknown>('/auth/email-code', { email });
  return emailCodeResponseSchema.parse(response.data).challengeId;
}

export async function fetchNonce(client: AxiosInstance): Promise<string> {
  const response = await client.post<unknown>('/auth/nonce', {});
  return nonceResponseSchema.parse(response.data).nonce;
}

export async function createSession(
  client: AxiosInstance,
  credentials: SessionRequest,
): Promise<SessionResponse> {
  const response = await client.post<unknown>('/auth/session', credentials);
  return sessionResponseSchema.parse(response.data);
}

/** Does not wait for the response: a session that cannot be revoked expires on the server. */
export function revokeSession(client: AxiosInstance, token: string): void {
  client.delete('/auth/session', { headers: createAuthHeaders(token) }).catch(() => undefined);
}
