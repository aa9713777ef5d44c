import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { getAppRuntime } from '../src/runtime/app-runtime.ts';
import type { AppServices } from '../src/services/app-services.ts';
import { DevelopmentApp } from './DevelopmentApp.tsx';

// Each service set imports libraries that crash on the other's platform.
const { createServices }: { createServices: () => AppServices } =
  Platform.OS === 'web'
    ? require('./browser/create-services.ts')
    : require('./phone/create-services.ts');

const services = createServices();
getAppRuntime(services);

registerRootComponent(() => <DevelopmentApp services={services} />);
