import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { sessionRequestSchema } from '@sunsill/core';
import type {
  IdentityProvider,
  SignInButtonProps,
} from '@sunsill/mobile/src/platform/IdentityProvider';
import type { AxiosInstance } from 'axios';

type ProviderName = IdentityProvider['name'];

const FAKE_EMAILS = { apple: 'apple-user@example.com', google: 'google-user@example.com' };
const BUTTON_TITLES = { apple: 'Sign in with Apple', google: 'Sign in with Google' };
const BUTTON_COLORS = {
  apple: {
    light: { background: '#000', color: '#fff', borderColor: '#000' },
    dark: { background: '#fff', color: '#000', borderColor: '#fff' },
  },
  google: {
    light: { background: '#fff', color: '#1f1f1f', borderColor: '#747775' },
    dark: { background: '#131314', color: '#e3e3e3', borderColor: '#8e918f' },
  },
};
const BUTTON_LAYOUT = {
  alignItems: 'center',
  borderRadius: 16,
  borderStyle: 'solid',
  borderWidth: 1,
  cursor: 'pointer',
  display: 'flex',
  font: '16px Figtree_600SemiBold',
  gap: 8,
  height: 52,
  justifyContent: 'center',
};

function createFakeIdentityProvider(name: ProviderName, client: AxiosInstance): IdentityProvider {
  function SignInButton({ isOnDarkBackground, onPress }: SignInButtonProps) {
    const colors = BUTTON_COLORS[name][isOnDarkBackground ? 'dark' : 'light'];
    return (
      <button style={{ ...BUTTON_LAYOUT, ...colors }} onClick={() => onPress()}>
        <MaterialDesignIcons aria-hidden name={name} size={20} color={colors.color} />
        {BUTTON_TITLES[name]}
      </button>
    );
  }

  return {
    name,
    SignInButton,
    async requestCredentials(fetchNonce) {
      const nonce = name === 'apple' ? await fetchNonce() : undefined;
      const tokenRequest = { provider: name, email: FAKE_EMAILS[name], nonce };
      const response = await client.post<object>('/dev/identity-token', tokenRequest);
      return sessionRequestSchema.parse({ ...tokenRequest, ...response.data });
    },
  };
}

/** Each provider signs one fixed user in through the dev server's fake identity provider. */
export function createFakeIdentityProviders(client: AxiosInstance): IdentityProvider[] {
  return [
    createFakeIdentityProvider('apple', client),
    createFakeIdentityProvider('google', client),
  ];
}
