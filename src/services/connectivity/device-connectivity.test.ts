import NetInfo from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './device-connectivity.ts';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('device connectivity', () => {
  it.each([
    [false, false],
    [null, true],
    [true, true],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const connectivity = createDeviceConnectivity();

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(connectivity.isOnline()).toBe(expected);
  });

  it('turns off the reachability probe', () => {
    createDeviceConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});
