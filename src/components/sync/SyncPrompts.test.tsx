import { act, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_POSITION } from '../../../test/fakes/fake-location.ts';
import { pressAndFlush } from '../../../test/press-and-flush.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { storedSession } from '../../services/session/stored-session.ts';

describe('SyncPrompts', () => {
  it('opens sign-in at launch when the session expired before the first render', async () => {
    const expiredAccount = { id: 'rider', email: 'rider@example.com', isPromptPending: true };
    await storedSession.write({ expiredAccount });

    await renderApp();

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  it('opens sign-in after a 401, but only once the ride has ended', async () => {
    const { runtime, server } = await renderApp({ user: { email: 'tester@example.com' } });
    await act(() => runtime.ride.startRide());
    server.accounts.usersByToken.clear();
    await act(() => runtime.session.refreshUser());
    expect(screen.queryByLabelText('Email address')).toBeNull();

    await act(() => runtime.ride.endRide());

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('tester@example.com');
  });

  it("raises a guest's vote only once the ride has ended", async () => {
    const { runtime, server } = await renderApp();
    const hazard = server.hazards.addHazard(SAMPLE_POSITION);
    await act(() => runtime.ride.startRide());
    await act(() => runtime.hazards.voteOnHazard(hazard, 'confirm'));
    expect(screen.queryByText('Share what you saw?')).toBeNull();

    await act(() => runtime.ride.endRide());

    expect(await screen.findByText('Share what you saw?')).toBeOnTheScreen();
  });

  it('explains a refused report and sends it again on retry', async () => {
    const { runtime, server } = await renderApp({ user: {} });
    const report = { id: 'eleventh', type: 'glass', ...SAMPLE_POSITION } as const;
    server.router.refuse('put', '/v1/hazards/{id}', 429, 'HAZARD_LIMIT_REACHED');
    await act(() => runtime.hazards.reportHazard(report));
    await screen.findByText(/You can report 10 hazards an hour/);
    server.router.handle('put', '/v1/hazards/{id}', () => server.hazards.addHazard(report));

    await pressAndFlush('Try again');

    await waitFor(() => expect(server.hazards.hazardsById.has(report.id)).toBe(true));
  });
});
