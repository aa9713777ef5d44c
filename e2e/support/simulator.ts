import type { Page } from '@playwright/test';

import {
  SIMULATOR_STORAGE_KEY,
  type SimulatorSettings,
} from '../../dev/simulator/simulator-settings.ts';

/** Sets the state in which the simulated phone starts. Call it before `openApp`. */
export async function presetSimulator(
  page: Page,
  settings: Partial<SimulatorSettings>,
): Promise<void> {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [SIMULATOR_STORAGE_KEY, JSON.stringify(settings)],
  );
}

/** Changes the simulated phone while the app is open. A reload keeps the change. */
export async function setSimulator(page: Page, changes: Partial<SimulatorSettings>): Promise<void> {
  await page.evaluate(async (settings) => {
    await simulation.simulator.startup;
    simulation.simulator.updateSettings(settings);
  }, changes);
}

export async function turnAround(page: Page): Promise<void> {
  await page.evaluate(() => simulation.rider.turnAround());
}

export async function takeWrongTurn(page: Page): Promise<void> {
  await page.evaluate(() => simulation.rider.takeWrongTurn());
}
