import type { Page } from '@playwright/test';

const UNNAMED_CONTROL =
  /^\s*- (button|checkbox|link|radio|searchbox|slider|switch|tab|textbox)\b(?! ")/;

export async function findUnnamedControls(page: Page): Promise<string[]> {
  const snapshot = await page.locator('body').ariaSnapshot();
  return snapshot.split('\n').filter((line) => UNNAMED_CONTROL.test(line));
}

/** Finds text and controls that cross a side of the screen, outside maps and sideways lists. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isInSidewaysList = (element: Element | null): boolean =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInSidewaysList(element.parentElement));

    return [...document.querySelectorAll('[dir="auto"], button, input, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .filter((element) => !element.closest('[data-testid="map"], [aria-hidden="true"]'))
      .filter((element) => !isInSidewaysList(element.parentElement))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}
