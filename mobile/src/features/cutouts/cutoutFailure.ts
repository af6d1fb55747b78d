import type { ApiErrorCode } from '@sunsill/core';
import { AxiosError, isAxiosError } from 'axios';

import { getApiErrorCode } from '../../api/getApiErrorCode';

/** `interrupted` means that no request for the photo has run since the app launched. */
export type CutoutFailure = 'offline' | 'busy' | 'noForeground' | 'unexpected' | 'interrupted';

const FAILURES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, CutoutFailure>> = {
  no_foreground: 'noForeground',
  rate_limited: 'busy',
  server_busy: 'busy',
};

export function classifyCutoutError(error: unknown): CutoutFailure {
  if (!isAxiosError(error)) return 'unexpected';
  if (!error.response) return error.code === AxiosError.ECONNABORTED ? 'busy' : 'offline';
  const code = getApiErrorCode(error);
  return (code && FAILURES_BY_ERROR_CODE[code]) ?? 'unexpected';
}
