import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { EMAIL_CODE_LENGTH } from '@sunsill/core';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

/** Starts an SMTP server on a free loopback port that keeps what it receives in memory. */
export async function startLocalMailbox(onMail?: (mail: ReceivedMail) => void) {
  /** Newest first. */
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map(recipient => recipient.address).join(', ');
        const mail = { to, subject, text, code: text.match(CODE_PATTERN)?.[0] ?? null };
        messages.unshift(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    getLatestCode(email: string): string {
      const code = messages.find(mail => mail.to === email)?.code;
      if (!code) throw new Error(`No code has been sent to ${email}`);
      return code;
    },
    close: () => new Promise<void>(resolve => smtpServer.close(() => resolve())),
  };
}
