import { getAppRuntime, type AppRuntime } from '../src/runtime/app-runtime.ts';
import type { User } from '../src/store/session/session-slice.ts';
import { updateSettings } from '../src/store/settings/settings-slice.ts';
import type { Settings } from '../src/store/settings/settings.ts';
import { createTestServices, type TestServices } from './create-test-services.ts';
import { createInMemoryServer, type InMemoryServer } from './server/in-memory-server.ts';

export interface TestRuntimeOptions {
  /** Pass one to fill it before the app starts. */
  server?: InMemoryServer;
  /** Pass an earlier run's services to simulate a restart. */
  services?: Partial<TestServices>;
  settings?: Partial<Settings>;
  /** Signs in a new account with these fields. The rider is a guest without it. */
  user?: Partial<User>;
}

export interface TestRuntime {
  runtime: AppRuntime;
  server: InMemoryServer;
  services: TestServices;
}

const startedRuntimes: AppRuntime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stop()));

/** Starts the app's runtime on fakes, without a screen. It stops after the test. */
export async function startTestRuntime(options: TestRuntimeOptions = {}): Promise<TestRuntime> {
  const server = options.server ?? createInMemoryServer();
  const services = { ...createTestServices(server), ...options.services };
  const runtime = getAppRuntime(services);
  startedRuntimes.push(runtime);

  await runtime.startup;
  runtime.store.dispatch(updateSettings({ isOnboarded: true, units: 'km', ...options.settings }));
  if (options.user) await runtime.session.signIn(server.accounts.createSession(options.user));
  return { runtime, server, services };
}

/** Simulates a kill and a launch on the same phone. */
export function restartApp({ runtime, server, services }: TestRuntime): Promise<TestRuntime> {
  runtime.stop();
  return startTestRuntime({ server, services });
}
