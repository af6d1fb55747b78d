import type { IdentityProvider } from '../../platform/IdentityProvider';
import { createAppleIdentityProvider } from './appleIdentityProvider';
import { createGoogleIdentityProvider, type GoogleClientIds } from './googleIdentityProvider';

export function createIdentityProviders(googleClientIds: GoogleClientIds): IdentityProvider[] {
  const providers = [createAppleIdentityProvider(), createGoogleIdentityProvider(googleClientIds)];
  return providers.filter(provider => provider !== null);
}
