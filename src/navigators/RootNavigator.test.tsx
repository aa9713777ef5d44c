import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/render-app.tsx';

describe('RootNavigator', () => {
  it('shows no tabs before onboarding', async () => {
    await renderApp({ settings: { isOnboarded: false } });

    expect(screen.queryByRole('tab', { name: 'Map' })).not.toBeOnTheScreen();
  });

  it('selects the pressed tab', async () => {
    await renderApp();

    fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

    expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
  });
});
