import { apiErrorBodySchema, type ApiErrorCode } from '@sunsill/core';
import { isAxiosError } from 'axios';

/** Returns undefined unless `error` holds an error response from the app's server. */
export function getApiErrorCode(error: unknown): ApiErrorCode | undefined {
  if (!isAxiosError(error)) return undefined;
  return apiErrorBodySchema.safeParse(error.response?.data).data?.error.code;
}
