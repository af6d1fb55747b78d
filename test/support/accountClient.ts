import { randomUUID } from 'node:crypto';

import {
  getMediaUrl,
  INITIAL_SYNC_CURSOR,
  type SessionResponse,
  SYNC_VERSION,
  type SyncResponse,
} from '@sunsill/core';

import { createPhotoForm } from './photoRequests';
import type { TestServer } from './testServer';

export type AccountClient = ReturnType<typeof createAccountClient>;

export function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Returns the JSON body of a successful response, and throws for any other. */
export async function readJson(pendingResponse: Response | Promise<Response>) {
  const response = await pendingResponse;
  const text = await response.text();
  if (!response.ok) throw new Error(`${response.url} returned ${response.status}: ${text}`);
  return JSON.parse(text);
}

/** Returns `{ status, code, message }` of an error response. */
export async function readError(pendingResponse: Response | Promise<Response>) {
  const response = await pendingResponse;
  return { status: response.status, ...JSON.parse(await response.text()).error };
}

/** A plain HTTP client for one session on the server at `url`. */
export function createAccountClient(url: string, session: SessionResponse) {
  const headers = { Authorization: `Bearer ${session.token}` };

  const sendRequest = (method: string, path: string, body?: FormData) =>
    fetch(url + path, { method, headers, body });
  const postSync = (body: unknown) => postJson(`${url}/sync`, body, headers);
  const syncRecords = (
    records: unknown[],
    lastSyncAt = INITIAL_SYNC_CURSOR,
  ): Promise<SyncResponse> => readJson(postSync({ version: SYNC_VERSION, lastSyncAt, records }));

  return {
    session,
    headers,
    sendRequest,
    postSync,
    syncRecords,
    async pullAllRecords() {
      const pages = [await syncRecords([])];
      while (pages.at(-1)!.hasMore) pages.push(await syncRecords([], pages.at(-1)!.lastSyncAt));
      return pages.flatMap(page => page.records);
    },
    uploadMedia: (fileName: string, bytes: Uint8Array) =>
      sendRequest('POST', '/media', createPhotoForm(bytes, fileName)),
    downloadMedia: (fileName: string) => sendRequest('GET', getMediaUrl(fileName)),
    listMissingMedia: async () => (await readJson(sendRequest('GET', '/media/missing'))).fileNames,
  };
}

/** Requests a code over real SMTP and returns the body that redeems it. */
export async function requestEmailCode(server: Pick<TestServer, 'url' | 'mailbox'>, email: string) {
  const { challengeId } = await readJson(postJson(`${server.url}/auth/email-code`, { email }));
  return { provider: 'email', challengeId, code: server.mailbox.getLatestCode(email) };
}

/** Returns a sign-in body with a token from the fake identity provider. */
export async function requestIdentityToken(
  server: Pick<TestServer, 'url' | 'identityProvider'>,
  provider: 'apple' | 'google',
  email: string,
  claims = {},
) {
  const { nonce } = await readJson(postJson(`${server.url}/auth/nonce`, {}));
  const tokenRequest = { provider, email, nonce, claims };
  return { provider, nonce, ...(await server.identityProvider.issueCredentials(tokenRequest)) };
}

export function postSession({ url }: { url: string }, credentials: object) {
  return postJson(`${url}/auth/session`, credentials);
}

export async function openSession(server: { url: string }, credentials: object) {
  return createAccountClient(server.url, await readJson(postSession(server, credentials)));
}

export function createUniqueEmail(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

export async function signInByEmail(
  server: Pick<TestServer, 'url' | 'mailbox'>,
  email = createUniqueEmail(),
) {
  return openSession(server, await requestEmailCode(server, email));
}
