import type { SessionRequest } from '@sunsill/core';
import type { ComponentType } from 'react';

export interface SignInButtonProps {
  isOnDarkBackground: boolean;
  onPress: () => void;
}

export interface IdentityProvider {
  name: 'apple' | 'google';
  /** The vendor's own button, which satisfies its branding rules. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Shows the vendor's sign-in sheet. Resolves with null if the user cancels. */
  requestCredentials(fetchNonce: () => Promise<string>): Promise<SessionRequest | null>;
}
