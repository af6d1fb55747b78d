import type { ApiErrorCode } from '@sunsill/core';
import { HttpStatusCode, isAxiosError } from 'axios';

import { getApiErrorCode } from '../../api/getApiErrorCode';
import { DownloadError } from '../../api/media.service';

export type SyncFailure =
  | 'offline'
  | 'unavailable'
  | 'unauthorized'
  | 'outdated'
  | 'storageFull'
  | 'rejected'
  | 'tokenUnreadable'
  | 'unexpected';

/** A failure that the sync engine detects itself, as opposed to a failed request. */
export class SyncError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

const FAILURES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, SyncFailure>> = {
  unauthorized: 'unauthorized',
  sync_version_unsupported: 'outdated',
  quota_exceeded: 'storageFull',
};

/** A 401 without the server's error code may come from a proxy, so it does not end the session. */
function classifyStatus(status: number | undefined): SyncFailure {
  if (!status) return 'offline';
  const isUnavailable =
    status === HttpStatusCode.Unauthorized ||
    status === HttpStatusCode.TooManyRequests ||
    status >= HttpStatusCode.InternalServerError;
  return isUnavailable ? 'unavailable' : 'unexpected';
}

export function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof SyncError) return error.failure;
  if (error instanceof DownloadError) return classifyStatus(error.status);
  if (!isAxiosError(error)) return 'unexpected';
  const code = getApiErrorCode(error);
  return (code && FAILURES_BY_ERROR_CODE[code]) ?? classifyStatus(error.response?.status);
}
