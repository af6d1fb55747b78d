import {
  createIdentityTokenVerifier,
  type IdentityClaims,
  type IdentityTokenVerifier,
} from './identityToken';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** Google verifies a third-party address only once, and it may have changed owner since. */
function isEmailHostedByGoogle({ email, email_verified, hd }: IdentityClaims): boolean {
  return email_verified && Boolean(hd || email?.endsWith('@gmail.com'));
}

export function createGoogleVerifier(
  clientIds: string[],
  keysUrl = GOOGLE_KEYS_URL,
): IdentityTokenVerifier {
  return createIdentityTokenVerifier({
    provider: 'google',
    keysUrl: new URL(keysUrl),
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    audiences: clientIds,
    isEmailTrusted: isEmailHostedByGoogle,
  });
}
