import { act, screen, waitFor } from '@testing-library/react-native';

import { pressAndFlush } from '../../../test/press-and-flush.ts';
import { renderScreen } from '../../../test/render-screen.tsx';
import { createFakePlan, parseFakePath, rideAlong } from '../../../test/test-ride.ts';
import { HazardAlertBanner } from './HazardAlertBanner.tsx';
import { QuickReportPanel } from './QuickReportPanel.tsx';

/** Rides `path` on a route that has a pothole at 100 m. */
async function renderRide(path: string) {
  const app = await renderScreen(
    <>
      <HazardAlertBanner />
      <QuickReportPanel onClose={jest.fn()} />
    </>,
    { user: {} },
  );
  app.server.hazards.addHazard(parseFakePath('0,100')[0]);
  await act(async () => {
    await app.runtime.ride.startRide(createFakePlan());
    await rideAlong(app, path);
  });
  return () => [...app.server.hazards.hazardsById.values()];
}

describe('HazardAlertBanner', () => {
  it.each([
    ['Confirm', { confirms: 1, dismisses: 0 }],
    ['Dismiss', { confirms: 0, dismisses: 1 }],
    ['Ignore', { confirms: 0, dismisses: 0 }],
  ])('closes on %s and leaves the counts %j', async (label, expected) => {
    const listServerHazards = await renderRide('0,0 0,10');
    await screen.findByText('Pothole in 90 m');

    await pressAndFlush(label);

    await waitFor(() => expect(listServerHazards()).toMatchObject([expected]));
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('QuickReportPanel', () => {
  it('reports a new hazard with one tap', async () => {
    const listServerHazards = await renderRide('0,0 0,10');

    await pressAndFlush('Broken glass');

    await screen.findByText('Broken glass reported');
    expect(listServerHazards()).toMatchObject([{ type: 'pothole' }, { type: 'glass' }]);
  });

  it('confirms the same hazard within 20 m instead of adding another', async () => {
    const listServerHazards = await renderRide('0,0 0,90');

    await pressAndFlush('Pothole');

    await screen.findByText('Pothole confirmed');
    expect(listServerHazards()).toMatchObject([{ confirms: 1 }]);
  });
});
