import Constants from 'expo-constants';

import type { AppServices } from '../../src/services/app-services.ts';
import { createDeviceServices } from '../../src/services/create-device-services.ts';
import { createDevelopmentBilling } from '../billing/development-billing.ts';

/** The device's services, against the development server on the machine that serves the bundle. */
export function createServices(): AppServices {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...createDeviceServices(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`),
    createBilling: createDevelopmentBilling,
  };
}
