import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SheetHost } from '../src/components/ui/SheetHost.tsx';
import { renderWithRuntime } from './render-with-runtime.tsx';
import type { TestRuntime, TestRuntimeOptions } from './test-runtime.ts';

/** Renders one element with the app's providers. Quicker than `renderApp`, but cannot navigate. */
export function renderScreen(
  element: ReactElement,
  options?: TestRuntimeOptions,
): Promise<TestRuntime> {
  return renderWithRuntime(
    <NavigationContainer>
      <SheetHost>{element}</SheetHost>
    </NavigationContainer>,
    options,
  );
}
