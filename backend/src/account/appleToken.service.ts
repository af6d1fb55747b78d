import type { AppDependencies } from '../app/dependencies';
import { decryptText, encryptText } from '../crypto/secrets';
import { IdentityEntity } from './account.entity';

/** Stores the refresh token that account deletion revokes. A failure does not block sign-in. */
export async function storeAppleToken(
  { appleClient, dataSource, logger, settings }: AppDependencies,
  subject: string,
  authorizationCode: string | null,
): Promise<void> {
  if (!appleClient || !authorizationCode) return;
  try {
    const refreshToken = await appleClient.exchangeAuthorizationCode(authorizationCode);
    await dataSource.manager.update(
      IdentityEntity,
      { provider: 'apple', subject },
      { encryptedRefreshToken: await encryptText(settings.SECRET_KEY, refreshToken) },
    );
  } catch (error) {
    logger.warn({ err: error }, 'Apple authorization code exchange failed');
  }
}

/** Returns whether the token was revoked. A failure does not block account deletion. */
export async function revokeAppleToken(
  { appleClient, logger, settings }: AppDependencies,
  encryptedRefreshToken: string | null,
): Promise<boolean> {
  if (!appleClient || !encryptedRefreshToken) return false;
  try {
    const refreshToken = await decryptText(settings.SECRET_KEY, encryptedRefreshToken);
    await appleClient.revokeRefreshToken(refreshToken);
    return true;
  } catch (error) {
    logger.warn({ err: error }, 'Apple token revocation failed');
    return false;
  }
}
