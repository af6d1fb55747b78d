import {
  SYNC_VERSION,
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@sunsill/core';
import type { AxiosInstance } from 'axios';

import { createAuthHeaders } from './createAuthHeaders';

/** Allows for a full page in each direction on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 60_000;

export async function postSyncPage(
  client: AxiosInstance,
  token: string,
  page: Omit<SyncRequest, 'version'>,
): Promise<SyncResponse> {
  const config = { headers: createAuthHeaders(token), timeout: SYNC_TIMEOUT_MS };
  const response = await client.post<unknown>('/sync', { version: SYNC_VERSION, ...page }, config);
  return syncResponseSchema.parse(response.data);
}
