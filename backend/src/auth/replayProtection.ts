import { type DataSource, MoreThan } from 'typeorm';

import { createRandomToken, hashToken } from '../crypto/secrets';
import { NonceEntity } from './auth.entity';
import { createTokenError } from './providers/identityToken';

const NONCE_LIFETIME_MS = 10 * 60_000;

export async function issueNonce({ manager }: DataSource): Promise<string> {
  const nonce = createRandomToken();
  const expiresAt = new Date(Date.now() + NONCE_LIFETIME_MS);
  await manager.insert(NonceEntity, { tokenHash: hashToken(nonce), expiresAt });
  return nonce;
}

/** Throws unless `nonce` was issued by this server, is unused, and hashes to `nonceClaim`. */
export async function consumeNonce(
  { manager }: DataSource,
  nonce: string,
  nonceClaim: string | undefined,
): Promise<void> {
  const tokenHash = hashToken(nonce);
  if (nonceClaim !== tokenHash) throw createTokenError('its nonce does not match');

  const { affected } = await manager.delete(NonceEntity, {
    tokenHash,
    expiresAt: MoreThan(new Date()),
  });
  if (!affected) throw createTokenError('its nonce is unknown, expired or already used');
}

/** Throws if `identityToken` was consumed before. */
export async function consumeIdentityToken(
  dataSource: DataSource,
  identityToken: string,
  expiresAt: Date,
): Promise<void> {
  // The signature is left out, because one signature has several valid base64url encodings.
  const signedContent = identityToken.slice(0, identityToken.lastIndexOf('.'));
  const insertedRows: unknown[] = await dataSource.query(
    `INSERT INTO used_identity_tokens (token_hash, expires_at) VALUES ($1, $2)
     ON CONFLICT DO NOTHING RETURNING token_hash`,
    [hashToken(signedContent), expiresAt],
  );
  if (insertedRows.length === 0) throw createTokenError('it was already used');
}
