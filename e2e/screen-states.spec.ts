import { accountScenarios } from './screen-states/account-scenarios.ts';
import { findHorizontalOverflow, findUnnamedControls } from './screen-states/audit-page.ts';
import { captureState, SMALL_PHONE } from './screen-states/capture-state.ts';
import { communityScenarios } from './screen-states/community-scenarios.ts';
import { hazardScenarios } from './screen-states/hazard-scenarios.ts';
import { mapScenarios } from './screen-states/map-scenarios.ts';
import { offlineScenarios } from './screen-states/offline-scenarios.ts';
import { plannerScenarios } from './screen-states/planner-scenarios.ts';
import { profileScenarios } from './screen-states/profile-scenarios.ts';
import { rideScenarios } from './screen-states/ride-scenarios.ts';
import { settingsScenarios } from './screen-states/settings-scenarios.ts';
import { tripScenarios } from './screen-states/trip-scenarios.ts';
import { weatherScenarios } from './screen-states/weather-scenarios.ts';
import { expect, test } from './support/test.ts';

const scenarios = {
  ...mapScenarios,
  ...plannerScenarios,
  ...rideScenarios,
  ...accountScenarios,
  ...hazardScenarios,
  ...tripScenarios,
  ...communityScenarios,
  ...profileScenarios,
  ...weatherScenarios,
  ...settingsScenarios,
  ...offlineScenarios,
};

test.use({ viewport: SMALL_PHONE });

for (const [title, runScenario] of Object.entries(scenarios)) {
  test(title, async ({ page }) => {
    await runScenario({
      page,
      checkState: (name, ...expectedContent) =>
        test.step(name, async () => {
          for (const locator of expectedContent) await expect(locator).toBeVisible();
          if (process.env.CAPTURE_SCREENS) await captureState(page, name);
          await expect.poll(() => findHorizontalOverflow(page)).toEqual([]);
          expect(await findUnnamedControls(page)).toEqual([]);
        }),
    });
  });
}
