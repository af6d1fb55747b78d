import { type DataSource, MoreThan } from 'typeorm';

import { createRandomToken, hashToken } from '../crypto/secrets';
import { SessionEntity, type SessionRow } from './auth.entity';

const DAY_MS = 86_400_000;
const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

function getSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession({ manager }: DataSource, accountId: string): Promise<string> {
  const token = createRandomToken();
  const session = { tokenHash: hashToken(token), accountId, expiresAt: getSessionExpiry() };
  await manager.insert(SessionEntity, session);
  return token;
}

/** Finds the unexpired session of `token` and extends its expiry, at most once a day. */
export async function resumeSession(
  { manager }: DataSource,
  token: string,
): Promise<SessionRow | null> {
  const tokenHash = hashToken(token);
  const session = await manager.findOneBy(SessionEntity, {
    tokenHash,
    expiresAt: MoreThan(new Date()),
  });

  const expiresAt = getSessionExpiry();
  if (session && expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await manager.update(SessionEntity, { tokenHash }, { expiresAt });
  }
  return session;
}

export async function revokeSession({ manager }: DataSource, session: SessionRow): Promise<void> {
  await manager.delete(SessionEntity, { tokenHash: session.tokenHash });
}
