import { getMediaUrl, missingMediaResponseSchema } from '@sunsill/core';
import { type AxiosInstance, HttpStatusCode } from 'axios';

import type { Services } from '../platform/Services';
import { createAuthHeaders } from './createAuthHeaders';
import { postPhoto } from './postPhoto';

type MediaServices = Pick<Services, 'apiClient' | 'fileStore'>;

const UPLOAD_TIMEOUT_MS = 120_000;

/** Downloads stream to a file instead of through axios, so they fail without an error body. */
export class DownloadError extends Error {
  /** Undefined if no complete response arrived. */
  readonly status?: number;

  constructor(fileName: string, { status, cause }: { status?: number; cause?: unknown }) {
    super(`Download of ${fileName} failed with status ${status}`, { cause });
    this.status = status;
  }
}

/** Lists every file that the account's live records reference and the server lacks. */
export async function fetchMissingMedia(
  client: AxiosInstance,
  token: string,
  after?: string,
): Promise<string[]> {
  const config = { headers: createAuthHeaders(token), params: { after } };
  const response = await client.get<unknown>('/media/missing', config);
  const { fileNames, hasMore } = missingMediaResponseSchema.parse(response.data);
  if (!hasMore) return fileNames;
  return fileNames.concat(await fetchMissingMedia(client, token, fileNames[fileNames.length - 1]));
}

export async function uploadMedia(
  services: MediaServices,
  token: string,
  fileName: string,
): Promise<void> {
  const config = { headers: createAuthHeaders(token), timeout: UPLOAD_TIMEOUT_MS };
  await postPhoto(services, '/media', fileName, config);
}

/** Returns the URI of a temporary file, or null if the server does not have `fileName`. */
export async function downloadMedia(
  { apiClient, fileStore }: MediaServices,
  token: string,
  fileName: string,
): Promise<string | null> {
  const url = apiClient.getUri({ url: getMediaUrl(fileName) });
  const { status, uri } = await fileStore
    .downloadTemporaryFile(fileName, url, createAuthHeaders(token))
    .catch((cause: unknown) => Promise.reject(new DownloadError(fileName, { cause })));
  if (status === HttpStatusCode.Ok) return uri;
  if (status === HttpStatusCode.NotFound) return null;
  throw new DownloadError(fileName, { status });
}
