import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  EMAIL_CODE_MAX_ATTEMPTS,
} from '@sunsill/core';
import type { DataSource } from 'typeorm';

import type { AppDependencies, ServerContext } from '../app/dependencies';
import { computeKeyedHash } from '../crypto/secrets';
import { ApiError } from '../http/apiError';
import { createRateLimiter } from '../rate-limit/rateLimiter';
import { EmailChallengeEntity, type EmailChallengeRow } from './auth.entity';
import { composeCodeMail, type EmailCodePurpose } from './emailCode.mail';

const LIMITS_PER_EMAIL = [
  { name: 'email-hourly', maxCount: 10, per: 'hour' },
  { name: 'email-daily', maxCount: 20, per: 'day' },
] as const;

interface EmailCode {
  challengeId: string;
  code: string;
}

function hashCode(secretKey: string, purpose: EmailCodePurpose, { challengeId, code }: EmailCode) {
  return computeKeyedHash(secretKey, purpose, `${challengeId}:${code}`);
}

function createLockoutError(): ApiError {
  return new ApiError('too_many_attempts', `${EMAIL_CODE_MAX_ATTEMPTS} wrong codes were entered.`, {
    retryAfterSeconds: EMAIL_CODE_LIFETIME_MINUTES * 60,
  });
}

/** Replaces the address's challenge. An unexpired one passes on its attempt count or its lockout. */
async function saveChallenge(
  dataSource: DataSource,
  { email, id, codeHash }: Pick<EmailChallengeRow, 'email' | 'id' | 'codeHash'>,
): Promise<void> {
  const savedRows: unknown[] = await dataSource.query(
    `INSERT INTO email_challenges AS previous (email, id, code_hash, attempt_count, expires_at)
     VALUES ($1, $2, $3, 0, now() + make_interval(mins => $4))
     ON CONFLICT (email) DO UPDATE SET
       id = excluded.id,
       code_hash = excluded.code_hash,
       expires_at = excluded.expires_at,
       attempt_count = CASE WHEN previous.expires_at > now() THEN previous.attempt_count ELSE 0 END
     WHERE previous.expires_at <= now() OR previous.attempt_count < $5
     RETURNING id`,
    [email, id, codeHash, EMAIL_CODE_LIFETIME_MINUTES, EMAIL_CODE_MAX_ATTEMPTS],
  );
  if (savedRows.length === 0) throw createLockoutError();
}

/** Mails a new code to `email`, whether or not it has an account. Returns the challenge id. */
export async function sendEmailCode(
  dependencies: AppDependencies,
  purpose: EmailCodePurpose,
  email: string,
): Promise<string> {
  const { dataSource, mailer, settings } = dependencies;
  for (const limit of LIMITS_PER_EMAIL) {
    const countRequest = createRateLimiter(dependencies, limit);
    await countRequest(email);
  }

  const challengeId = randomUUID();
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const codeHash = hashCode(settings.SECRET_KEY, purpose, { challengeId, code });
  await saveChallenge(dataSource, { email, id: challengeId, codeHash });
  await mailer.sendMail(composeCodeMail(purpose, email, code));
  return challengeId;
}

/** Consumes a correct code and returns the address that it was sent to. */
export async function redeemEmailCode(
  { dataSource, settings }: ServerContext,
  purpose: EmailCodePurpose,
  emailCode: EmailCode,
): Promise<string> {
  const expiredError = new ApiError('code_expired', 'The code is expired, used or replaced.');
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [[challenge]] = await dataSource.query<[Omit<EmailChallengeRow, 'expiresAt'>[], number]>(
    `UPDATE email_challenges SET attempt_count = attempt_count + 1
     WHERE id = $1 AND expires_at > now()
     RETURNING id, email, code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [emailCode.challengeId],
  );
  if (!challenge) throw expiredError;
  if (challenge.attemptCount > EMAIL_CODE_MAX_ATTEMPTS) throw createLockoutError();
  if (!timingSafeEqual(challenge.codeHash, hashCode(settings.SECRET_KEY, purpose, emailCode))) {
    throw new ApiError('code_invalid', 'The code does not match.');
  }

  const { affected } = await dataSource.manager.delete(EmailChallengeEntity, { id: challenge.id });
  if (!affected) throw expiredError;
  return challenge.email;
}
