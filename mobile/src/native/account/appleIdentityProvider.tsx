import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';

import type { IdentityProvider, SignInButtonProps } from '../../platform/IdentityProvider';
import { radius } from '../../shared/theme';

function AppleSignInButton({ isOnDarkBackground, onPress }: SignInButtonProps) {
  return (
    <AppleButton
      buttonStyle={isOnDarkBackground ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={radius.md}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

/** Returns null on Android, where Apple offers no native sign-in. */
export function createAppleIdentityProvider(): IdentityProvider | null {
  if (!appleAuth.isSupported) return null;
  return {
    name: 'apple',
    SignInButton: AppleSignInButton,
    async requestCredentials(fetchNonce) {
      const nonce = await fetchNonce();
      try {
        // The library sends Apple the SHA-256 digest of `nonce`.
        const { identityToken, authorizationCode } = await appleAuth.performRequest({
          nonce,
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.EMAIL],
        });
        if (!identityToken) throw new Error('Apple returned no identityToken');
        return { provider: 'apple', identityToken, nonce, authorizationCode };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
  };
}

// The native button has no intrinsic size.
const styles = StyleSheet.create({ button: { height: 52, width: '100%' } });
