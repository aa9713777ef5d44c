import NetInfo from '@react-native-community/netinfo';

import { createConnectivity, type Connectivity } from './connectivity.ts';

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability probe would contact a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const connectivity = createConnectivity();
  NetInfo.addEventListener(({ isConnected }) => connectivity.setOnline(isConnected !== false));
  return connectivity;
}
