import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { AppServices } from '../src/services/app-services.ts';
import { DevelopmentApp } from './DevelopmentApp.tsx';
import { startSimulation } from './simulator/simulation.ts';

// Each service set imports libraries that crash on the other's platform.
const { createServices }: { createServices: () => AppServices } =
  Platform.OS === 'web'
    ? require('./browser/create-services.ts')
    : require('./phone/create-services.ts');

globalThis.simulation = startSimulation(createServices());

registerRootComponent(() => <DevelopmentApp simulation={globalThis.simulation} />);
