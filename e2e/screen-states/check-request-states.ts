import { API_URL } from '../support/addresses.ts';
import type { ScenarioContext } from './screen-scenario.ts';

/** Checks the loading and the error state of what `open` shows, then lets a retry load it. */
export async function checkRequestStates(
  { page, checkState }: ScenarioContext,
  name: string,
  path: string,
  open: () => Promise<void>,
): Promise<void> {
  const isMatch = ({ origin, pathname }: URL): boolean => origin + pathname === API_URL + path;
  let failRequests = (): void => undefined;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(isMatch, async (route) => {
    await failure;
    await route.fulfill({ status: 503, json: { code: 'SERVICE_UNAVAILABLE' } });
  });

  await open();
  await checkState(`${name}-loading`, page.getByRole('progressbar', { name: 'Loading' }));
  failRequests();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await checkState(`${name}-error`, retryButton);
  await page.unroute(isMatch);
  await retryButton.click();
}
