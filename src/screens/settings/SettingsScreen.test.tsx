import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';
import { renderScreen } from '../../../test/render-screen.tsx';
import { createInMemoryServer } from '../../../test/server/in-memory-server.ts';
import { SettingsScreen } from './SettingsScreen.tsx';

async function renderSettings(options = {}) {
  const testRuntime = await renderScreen(<SettingsScreen />, options);
  return { ...testRuntime, getSettings: () => testRuntime.runtime.store.getState().settings };
}

function createLockedServer() {
  const server = createInMemoryServer();
  server.entitlements.freeUntil = '2020-01-01';
  return server;
}

function renderWithoutPermission(settings = {}) {
  const refuse = async () => false;
  const notifier = { registerDevice: refuse, hasPermission: refuse, cancel: jest.fn() };
  return renderSettings({ settings, services: { notifier } });
}

const setSwitch = (label: string, value: boolean) =>
  fireEvent(screen.getByLabelText(label), 'valueChange', value);

describe('Settings', () => {
  it.each([
    ['Dark', { theme: 'dark' }],
    ['Miles', { units: 'mi' }],
    ['Flat', { defaultMode: 'flat' }],
  ])('saves the choice %s', async (label, expected) => {
    const { getSettings } = await renderSettings();
    fireEvent.press(screen.getByText(label));
    expect(getSettings()).toMatchObject(expected);
  });

  it.each([
    ['Voice guidance', 'voice', false],
    ['Avoid unpaved', 'avoidUnpaved', true],
  ])('saves the switch %s', async (label, key, value) => {
    const { getSettings } = await renderSettings();
    setSwitch(label, value);
    expect(getSettings()[key]).toBe(value);
  });

  it('falls back to Safe while the default mode is locked', async () => {
    await renderSettings({ server: createLockedServer(), settings: { defaultMode: 'cool' } });
    await screen.findByText('Cool needs Plus');
    expect(screen.getByRole('radio', { name: 'Safe' })).toBeChecked();
  });

  it('opens the upgrade prompt for a locked mode', async () => {
    await renderApp({ route: { name: 'Settings' }, server: createLockedServer() });
    await screen.findByText('Cool needs Plus');

    fireEvent.press(screen.getByText('Cool'));

    expect(await screen.findByText('Ride in the shade')).toBeOnTheScreen();
  });

  it('offers a guest sign-in instead of the account actions', async () => {
    await renderSettings();

    expect(screen.getByText('Sign in')).toBeOnTheScreen();
    expect(screen.queryByText('Delete account')).toBeNull();
  });

  it('signs out after a confirmation', async () => {
    await renderSettings({ user: {} });

    fireEvent.press(screen.getByText('Sign out'));
    fireEvent.press(screen.getByLabelText('Sign out'));

    expect(await screen.findByText('You’re riding as a guest')).toBeOnTheScreen();
  });
});

describe('the daily weather setting', () => {
  it('starts at 07:30', async () => {
    await renderSettings();
    setSwitch('Daily weather', true);
    expect(await screen.findByText('07:30')).toBeOnTheScreen();
  });

  it('saves a time from the picker', async () => {
    const settings = { weatherNotifyTime: '07:30' };
    const { services, getSettings } = await renderSettings({ settings });
    fireEvent.press(screen.getByText('07:30'));

    fireEvent(screen.UNSAFE_getByType(services.TimePicker), 'confirm', new Date(2026, 5, 1, 6, 5));

    expect(getSettings().weatherNotifyTime).toBe('06:05');
  });

  it('stays off without permission, and explains why', async () => {
    const { getSettings } = await renderWithoutPermission();

    setSwitch('Daily weather', true);

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    expect(getSettings().weatherNotifyTime).toBeNull();
  });

  it('opens the system settings from the explanation', async () => {
    const { services } = await renderWithoutPermission();
    setSwitch('Daily weather', true);

    fireEvent.press(await screen.findByText('Open settings'));

    await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
  });

  it('warns when the permission was withdrawn later', async () => {
    await renderWithoutPermission({ weatherNotifyTime: '07:30' });
    expect(await screen.findByText(/blocking Calmlane’s notifications/)).toBeOnTheScreen();
  });
});
