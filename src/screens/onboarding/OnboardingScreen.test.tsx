import { fireEvent, screen } from '@testing-library/react-native';

import { FakeLocation } from '../../../test/fakes/fake-location.ts';
import { pressButton } from '../../../test/planning-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';

async function openLocationStep(requestAnswer = 'granted') {
  const location = Object.assign(new FakeLocation(), { permission: 'undetermined', requestAnswer });
  const testRuntime = await renderApp({ settings: { isOnboarded: false }, services: { location } });
  await pressButton('Get started');
  return testRuntime;
}

describe('OnboardingScreen', () => {
  it.each([
    ['Allow location', 'granted'],
    ['Not now', 'undetermined'],
  ])('follows "%s" with the permission %s', async (label, expected) => {
    const { services } = await openLocationStep();

    await pressButton(label);

    await screen.findByText('Pick your look');
    expect(services.location.permission).toBe(expected);
  });

  it('stores the chosen theme', async () => {
    const { runtime } = await openLocationStep();
    await pressButton('Not now');

    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(runtime.store.getState().settings.theme).toBe('dark');
  });

  it('leads a guest who refuses location to the Map', async () => {
    await openLocationStep('denied');

    await pressButton('Allow location');
    await pressButton('Continue');
    await pressButton('Continue as guest');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });
});
