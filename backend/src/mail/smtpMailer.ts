import { createTransport } from 'nodemailer';

import type { Settings } from '../app/settings';
import { ApiError } from '../http/apiError';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function convertSmtpError(cause: { command?: string; responseCode?: number }): ApiError {
  const isRecipientRejected = cause.command === 'RCPT TO' && (cause.responseCode ?? 0) >= 500;
  return isRecipientRejected
    ? new ApiError('email_undeliverable', 'The mail server rejected the address.', { cause })
    : new ApiError('service_unavailable', 'The mail server is unavailable.', { cause });
}

export function createSmtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    // Opportunistic STARTTLS could send credentials and codes over the network in plain text.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(SMTP_URL).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: MAIL_FROM }).catch(cause => {
        throw convertSmtpError(cause);
      });
    },
  };
}
