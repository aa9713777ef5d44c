import { notifyManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/runtime/AppProviders.tsx';
import { startTestRuntime, type TestRuntime, type TestRuntimeOptions } from './test-runtime.ts';

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

export async function renderWithRuntime(
  element: ReactElement,
  options?: TestRuntimeOptions,
): Promise<TestRuntime> {
  const testRuntime = await startTestRuntime(options);
  render(<AppProviders runtime={testRuntime.runtime}>{element}</AppProviders>);
  await act(() => Promise.resolve());
  return testRuntime;
}
