import type { Locator, Page } from '@playwright/test';

export interface ScenarioContext {
  page: Page;
  /** Asserts that `expectedContent` is visible and audits the page. `name` is a file name. */
  checkState: (name: string, ...expectedContent: [Locator, ...Locator[]]) => Promise<void>;
}

/** Keyed by title. Each scenario opens the app and leads one screen through its states. */
export type ScreenScenarios = Record<string, (context: ScenarioContext) => Promise<void>>;
