import { type ApiErrorCode, EMAIL_CODE_LIFETIME_MINUTES } from '@sunsill/core';
import { isAxiosError } from 'axios';

import { getApiErrorCode } from '../../api/getApiErrorCode';
import { i18n } from '../../i18n';

/** The codes of the sign-in and account routes that the user can act on. */
const EXPLAINED_ERROR_CODES = [
  'code_invalid',
  'code_expired',
  'too_many_attempts',
  'rate_limited',
  'email_undeliverable',
  'identity_token_invalid',
  'provider_not_configured',
  'unauthorized',
  'server_busy',
  'service_unavailable',
] as const satisfies ApiErrorCode[];

export function describeAccountError(error: unknown): string {
  if (isAxiosError(error) && !error.response) return i18n.t('account:errors.offline');
  const errorCode = getApiErrorCode(error);
  const key = EXPLAINED_ERROR_CODES.find(code => code === errorCode) ?? 'unexpected';
  return i18n.t(`account:errors.${key}`, { minutes: EMAIL_CODE_LIFETIME_MINUTES });
}
