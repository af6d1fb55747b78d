import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../../platform/TokenStore';

const SERVICE_NAME = 'sunsill.session';

export const keychainTokenStore: TokenStore = {
  async readToken() {
    const item = await getGenericPassword({ service: SERVICE_NAME });
    return item ? { accountId: item.username, token: item.password } : null;
  },
  async writeToken({ accountId, token }) {
    const result = await setGenericPassword(accountId, token, {
      service: SERVICE_NAME,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store an item for ${SERVICE_NAME}`);
  },
  async clearToken() {
    await resetGenericPassword({ service: SERVICE_NAME });
  },
};
