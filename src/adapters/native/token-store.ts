import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/adapters/types';

const TOKEN_KEY = 'fogline.token';

// iOS can launch the app while the phone is locked, when the default level makes reads fail.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
