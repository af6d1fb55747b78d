import type { StoredToken, TokenStore } from '@sunsill/mobile/src/platform/TokenStore';

import { createObservable } from '../createObservable';

const keychainItem = createObservable<StoredToken | null>('preview.keychainItem', null);

export const browserTokenStore: TokenStore = {
  readToken: async () => keychainItem.getValue(),
  writeToken: async storedToken => keychainItem.setValue(storedToken),
  clearToken: async () => keychainItem.setValue(null),
};
