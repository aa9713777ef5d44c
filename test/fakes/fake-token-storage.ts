import { z } from 'zod';

import type { TokenStorage } from '../../src/services/token-storage/token-storage.ts';
import { createStoredValue } from '../../src/store/stored-value.ts';

const storedToken = createStoredValue('fake-keychain:v1', z.string());

/** Keeps the token in AsyncStorage, where there is no keychain. */
export const fakeTokenStorage: TokenStorage = {
  readToken: storedToken.read,
  writeToken: storedToken.write,
  removeToken: storedToken.remove,
};
