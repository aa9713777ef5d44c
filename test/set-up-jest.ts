import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// An icon would otherwise load its font, and update its state after the test has ended.
jest.mock('expo-font', () => ({ isLoaded: () => true }));

beforeEach(() => AsyncStorage.clear());

// These library components set their state from a timer, which no test can wrap in `act`.
const TIMER_COMPONENTS: unknown[] = ['BottomTabView', 'VirtualizedList'];
const logConsoleError = console.error;
console.error = (...values: unknown[]) => {
  const isTimerWarning =
    String(values[0]).includes('not wrapped in act') && TIMER_COMPONENTS.includes(values[1]);
  if (!isTimerWarning) logConsoleError(...values);
};
