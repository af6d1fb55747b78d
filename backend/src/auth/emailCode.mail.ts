import { EMAIL_CODE_LIFETIME_MINUTES } from '@sunsill/core';

import type { MailMessage } from '../mail/mailer';

const ACTION_TEXTS = {
  signIn: 'sign in to Sunsill',
  deleteAccount: 'delete your Sunsill account',
};

export type EmailCodePurpose = keyof typeof ACTION_TEXTS;

export function composeCodeMail(purpose: EmailCodePurpose, to: string, code: string): MailMessage {
  const paragraphs = [
    `Enter this code to ${ACTION_TEXTS[purpose]}:`,
    code,
    `It works once, for the next ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    'If you didn’t ask for a code, you can ignore this email.',
  ];
  return {
    to,
    subject: `${code} is your code to ${ACTION_TEXTS[purpose]}`,
    text: paragraphs.join('\n\n'),
  };
}
