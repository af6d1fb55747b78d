import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { Platform, StyleSheet } from 'react-native';

import type { IdentityProvider, SignInButtonProps } from '../../platform/IdentityProvider';

export interface GoogleClientIds {
  /** The audience of the identity tokens, which the server must accept. */
  webClientId?: string;
  iosClientId?: string;
}

function GoogleSignInButton({ isOnDarkBackground, onPress }: SignInButtonProps) {
  return (
    <GoogleSigninButton
      color={isOnDarkBackground ? 'dark' : 'light'}
      size={GoogleSigninButton.Size.Wide}
      onPress={onPress}
      style={styles.button}
    />
  );
}

/** Returns null if the build lacks a client id that this platform needs. */
export function createGoogleIdentityProvider(clientIds: GoogleClientIds): IdentityProvider | null {
  if (!clientIds.webClientId || (Platform.OS === 'ios' && !clientIds.iosClientId)) return null;
  return {
    name: 'google',
    SignInButton: GoogleSignInButton,
    async requestCredentials() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // The server accepts each token once, and the library caches its last token until sign-out.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google returned no idToken');
      return { provider: 'google', identityToken: response.data.idToken };
    },
  };
}

const styles = StyleSheet.create({ button: { width: '100%' } });
