import type { ApiErrorCode } from '@sunsill/core';

interface ApiErrorOptions extends ErrorOptions {
  /** Sent as the `Retry-After` header. */
  retryAfterSeconds?: number;
}

/** An error whose `code` and `message` are sent to the client. Its `cause` is only logged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
