import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './token-storage.ts';

const TOKEN_KEY = 'session-token.v1';

// The default class cannot be read while an iPhone is locked, which is when a ride runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  readToken: async () => (await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS)) ?? undefined,
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
