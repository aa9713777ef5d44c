import { AppState, type AppStateStatus } from 'react-native';

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

/** Moves the app to the background or the foreground. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}
