import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';

import { handleError } from '../../../backend/src/http/errorHandler';
import { createJsonParser, parseInput } from '../../../backend/src/http/requestBody';
import { startFakeIdentityProvider } from './fakeIdentityProvider';
import { type ReceivedMail, startLocalMailbox } from './localMailbox';

/** The browser preview is served from another port of this machine. */
const CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  exposedHeaders: ['Retry-After'],
  maxAge: 600,
};

const tokenRequestSchema = z.object({
  provider: z.enum(['apple', 'google']),
  email: z.string(),
  nonce: z.string().optional(),
});

/** Starts the local mailbox and the fake identity provider that development and tests inject. */
export async function startFakeServices(onMail?: (mail: ReceivedMail) => void) {
  const mailbox = await startLocalMailbox(onMail);
  const identityProvider = await startFakeIdentityProvider();

  /** Adds CORS, and the routes through which the browser preview reaches the fakes. */
  function wrapApp(app: Express): Express {
    const wrapper = express();
    wrapper.use(cors(CORS_OPTIONS));
    wrapper.get('/dev/mail', (_request, response) => response.json(mailbox.messages));
    wrapper.post('/dev/identity-token', createJsonParser(), async (request, response) => {
      const tokenRequest = parseInput(tokenRequestSchema, request.body);
      response.json(await identityProvider.issueCredentials(tokenRequest));
    });
    return wrapper.use(handleError, app);
  }

  return {
    mailbox,
    identityProvider,
    mailEnvironment: { SMTP_URL: mailbox.smtpUrl, MAIL_FROM: 'Sunsill <hello@sunsill.example>' },
    wrapApp,
    close: () => Promise.all([mailbox.close(), identityProvider.close()]),
  };
}
