import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_DESTINATION } from './fakes/fake-router.ts';
import { renderApp } from './render-app.tsx';
import type { TestRuntime, TestRuntimeOptions } from './test-runtime.ts';

/** Opens the Route Planner with the destination "City Library". */
export function renderPlanner(options?: TestRuntimeOptions): Promise<TestRuntime> {
  const destination = { name: 'City Library', ...FAKE_DESTINATION };
  return renderApp({ ...options, route: { name: 'RoutePlanner', params: { destination } } });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Types `name` into the open place search and presses that result. */
export async function pickPlace(name: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), name);
  await pressButton(name);
}
