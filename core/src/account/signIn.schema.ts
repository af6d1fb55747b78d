import { z } from 'zod';

import { accountSchema } from './account.schema';

export const SIGN_IN_PROVIDERS = ['email', 'apple', 'google'] as const;
export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const EMAIL_CODE_MAX_ATTEMPTS = 5;

/** Zero-width and text-direction characters, which mail and contacts apps add to copied text. */
const FORMAT_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim();
}

/** Removes spaces beside `@` and `.`. A space between two words is ambiguous and stays invalid. */
function normalizeEmail(text: string): string {
  return normalizePastedText(text)
    .replace(/\s*([@.])\s*/g, '$1')
    .toLowerCase();
}

export const emailSchema = z
  .string()
  .max(254)
  .transform(normalizeEmail)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./, 'Invalid email address'));

export const emailCodeSchema = z
  .string()
  .overwrite(text => normalizePastedText(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `Expected ${EMAIL_CODE_LENGTH} digits`);

export const providersResponseSchema = z.object({ providers: z.array(z.enum(SIGN_IN_PROVIDERS)) });
export type ProvidersResponse = z.infer<typeof providersResponseSchema>;

export const emailCodeRequestSchema = z.object({ email: emailSchema });

/** `challengeId` binds the e-mailed code to the client that requested it. */
export const emailCodeResponseSchema = z.object({ challengeId: z.uuid() });
export type EmailCodeResponse = z.infer<typeof emailCodeResponseSchema>;

const tokenSchema = z.string().min(1).max(8192);

export const nonceResponseSchema = z.object({ nonce: tokenSchema });
export type NonceResponse = z.infer<typeof nonceResponseSchema>;

export const sessionRequestSchema = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('email'), challengeId: z.uuid(), code: emailCodeSchema }),
  z.object({
    provider: z.literal('apple'),
    identityToken: tokenSchema,
    /** The value from `POST /auth/nonce`. The identity token carries its SHA-256 hex digest. */
    nonce: tokenSchema,
    /** Exchanged for the refresh token that account deletion revokes. */
    authorizationCode: tokenSchema.nullable(),
  }),
  z.object({ provider: z.literal('google'), identityToken: tokenSchema }),
]);
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({ token: tokenSchema, account: accountSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
