import { z } from 'zod';

/** Maps each stable error code to its HTTP status. Clients branch on the code. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  body_malformed: 400,
  body_too_deep: 400,
  body_too_large: 413,
  not_found: 404,
  rate_limited: 429,

  photo_missing: 400,
  photo_empty: 400,
  photo_corrupt: 400,
  photo_too_large: 413,
  photo_too_many_pixels: 413,
  photo_unsupported: 415,
  no_foreground: 422,

  unauthorized: 401,
  code_invalid: 401,
  code_expired: 401,
  too_many_attempts: 429,
  email_undeliverable: 422,
  identity_token_invalid: 401,
  provider_not_configured: 400,

  sync_version_unsupported: 400,
  sync_cursor_invalid: 409,
  quota_exceeded: 413,

  internal_error: 500,
  server_busy: 503,
  model_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** The body of every 4xx and 5xx response. `message` is for developers, not for display. */
export const apiErrorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
    message: z.string(),
  }),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
