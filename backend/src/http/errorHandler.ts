import { API_ERROR_STATUSES, type ApiErrorBody } from '@sunsill/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';

import { logRequestError } from '../app/logger';
import { ApiError } from './apiError';

/** Express and its middleware mark a client's fault, such as a malformed path, with `status`. */
export function convertToApiError(error: Error & { status?: number }): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 404) return new ApiError('not_found', 'The resource does not exist.');
  if (error.status !== undefined && error.status < 500) {
    return new ApiError('invalid_request', 'The request path or headers are malformed.');
  }
  return new ApiError('internal_error', 'The server could not complete the request.', {
    cause: error,
  });
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'No route matches the method and path.');
};

export const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);

  const apiError = convertToApiError(error);
  const { code, message, retryAfterSeconds } = apiError;
  logRequestError(response, apiError);
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));

  const body: ApiErrorBody = { error: { code, message } };
  response.status(API_ERROR_STATUSES[code]).type('json').json(body);
};
