import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App.tsx';
import { readReleaseApiBaseUrl } from './src/config/build-config.ts';
import { getAppRuntime } from './src/runtime/app-runtime.ts';
import { createDeviceServices } from './src/services/create-device-services.ts';

const services = createDeviceServices(readReleaseApiBaseUrl());

// The system can launch the app for a background task, which mounts no component.
getAppRuntime(services);

registerRootComponent(() => createElement(App, { services }));
