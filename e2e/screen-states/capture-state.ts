import type { Page } from '@playwright/test';

export const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

/** Long enough for a sheet or the camera to finish moving. */
const ANIMATION_DURATION_MS = 600;

/** Ends on the variant in which the scenarios run. */
const VARIANTS = [
  { viewport: SMALL_PHONE, colorScheme: 'dark' },
  { viewport: LARGE_PHONE, colorScheme: 'dark' },
  { viewport: LARGE_PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'light' },
] as const;

/** Writes the current state to `screenshots/`, light and dark, at both phone sizes. */
export async function captureState(page: Page, name: string): Promise<void> {
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `screenshots/${name}.${viewport.width}.${colorScheme}.png`,
      style: '[aria-label="Development menu"] { display: none }',
    });
  }
}
