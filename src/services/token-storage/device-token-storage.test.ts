import * as SecureStore from 'expo-secure-store';

import { deviceTokenStorage } from './device-token-storage.ts';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
}));

describe('deviceTokenStorage', () => {
  it('stores the token so that a locked iPhone can read it', async () => {
    await deviceTokenStorage.writeToken('secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token.v1', 'secret', {
      keychainAccessible: 'after-first-unlock',
    });
  });

  it('reads a missing token as undefined', async () => {
    expect(await deviceTokenStorage.readToken()).toBeUndefined();
  });
});
