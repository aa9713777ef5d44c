import type { RootParams } from '../src/navigators/root-stack.ts';
import { RootNavigator } from '../src/navigators/RootNavigator.tsx';
import { renderWithRuntime } from './render-with-runtime.tsx';
import type { TestRuntime, TestRuntimeOptions } from './test-runtime.ts';

interface Options extends TestRuntimeOptions {
  /** Opens this screen on top of the tabs. */
  route?: { name: keyof RootParams; params?: object };
}

/** Renders the whole app on fakes and the in-memory server. */
export function renderApp({ route, ...options }: Options = {}): Promise<TestRuntime> {
  const initialState = route && {
    routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route],
  };
  return renderWithRuntime(<RootNavigator initialState={initialState} />, options);
}
