import { LessThan } from 'typeorm';

import type { AppDependencies } from '../app/dependencies';
import {
  EmailChallengeEntity,
  NonceEntity,
  SessionEntity,
  UsedIdentityTokenEntity,
} from '../auth/auth.entity';
import { deleteUnreferencedMedia } from '../media/mediaCleanup';
import { RateLimitEntity } from '../rate-limit/rateLimit.entity';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Idempotent, so every instance can run it. */
export async function deleteExpiredData(dependencies: AppDependencies): Promise<void> {
  const { manager } = dependencies.dataSource;
  const expired = { expiresAt: LessThan(new Date()) };
  await manager.delete(EmailChallengeEntity, expired);
  await manager.delete(NonceEntity, expired);
  await manager.delete(SessionEntity, expired);
  await manager.delete(UsedIdentityTokenEntity, expired);
  await manager.delete(RateLimitEntity, { expire: LessThan(Date.now()) });
  await deleteUnreferencedMedia(dependencies);
}

export function scheduleCleanup(dependencies: AppDependencies): NodeJS.Timeout {
  return setInterval(() => {
    deleteExpiredData(dependencies).catch(error => {
      dependencies.logger.error({ err: error }, 'Cleanup failed');
    });
  }, CLEANUP_INTERVAL_MS);
}
